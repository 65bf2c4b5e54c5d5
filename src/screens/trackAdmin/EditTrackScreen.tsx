import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTrackDetail} from '../../api/trackDetail';
import type {Schemas} from '../../api/types';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {StackScreenProps} from '../../navigation/routes';
import {TrackForm} from './form/TrackForm';
import {TrackFormSkeleton} from './form/TrackFormSkeleton';

export function EditTrackScreen({route}: StackScreenProps<'EditTrack'>) {
  const {t} = useTranslation();
  const query = useTrackDetail(route.params.trackId);
  const [initialTrack, setInitialTrack] = useState<Schemas['TrackDetail']>();

  // The form starts from the server's latest version, and no reload resets it.
  if (!initialTrack && query.data && !query.isFetching) {
    setInitialTrack(query.data);
  }
  if (initialTrack) {
    return <TrackForm initialTrack={initialTrack} />;
  }
  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('trackAdmin.editTrack')} leading="close" />
      }>
      {query.data === null ? (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('trackAdmin.form.unavailableTitle')}
          message={t('errors.codes.not_found')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<TrackFormSkeleton />} />
      )}
    </ScrollScreen>
  );
}
