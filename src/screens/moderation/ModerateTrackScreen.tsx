import {useTranslation} from 'react-i18next';

import {useModeratedTrack} from '../../api/moderation';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {StackScreenProps} from '../../navigation/routes';
import {ArchiveButton, ReviewButtons} from './decisionButtons';
import {AdministratorsSection} from './track/AdministratorsSection';
import {TrackReview} from './track/TrackReview';
import {TrackSummaryCard} from './track/TrackSummaryCard';

export function ModerateTrackScreen({
  route,
}: StackScreenProps<'ModerateTrack'>) {
  const {t} = useTranslation();
  const query = useModeratedTrack(route.params.trackId);
  const track = query.data;
  const isPending = track?.status === 'pending';

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(`moderation.track.${isPending ? 'reviewTitle' : 'title'}`)}
          leading="back"
        />
      }
      footer={
        isPending && <ReviewButtons track={track} rejectVariant="raised" />
      }>
      {track ? (
        <>
          <OfflineBanner detail={t('moderation.offline')} />
          <TrackSummaryCard track={track} />
          {isPending && <TrackReview track={track} />}
          <AdministratorsSection track={track} />
          {track.status === 'published' && (
            <ArchiveButton track={track} variant="dangerText" />
          )}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
