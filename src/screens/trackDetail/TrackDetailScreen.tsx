import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {Sheet} from '../../components/Sheet';
import {TrackPicture} from '../../components/TrackPicture';
import type {StackScreenProps} from '../../navigation/routes';
import {createStyles} from '../../theme';
import {SheetSkeleton} from './SheetSkeleton';
import {SheetToolbar, TOOLBAR_HEIGHT} from './SheetToolbar';
import {TrackSections} from './TrackSections';
import {useCatalogRefresh} from './useCatalogRefresh';
import {useTrack} from './useTrack';

const PHOTO_ASPECT_RATIO = 1.85;
const MAX_PHOTO_HEIGHT = 280;

interface Props {
  trackId: string;
  onClose: () => void;
}

function SheetContent({trackId, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {track, detailQuery} = useTrack(trackId);
  useCatalogRefresh(trackId, detailQuery);
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const photoHeight = Math.min(
    useWindowDimensions().width / PHOTO_ASPECT_RATIO,
    MAX_PHOTO_HEIGHT,
  );

  return (
    <>
      <SheetToolbar track={track} isOpaque={isPastPhoto} onClose={onClose} />
      <ScrollView
        contentContainerStyle={!track && styles.fallback}
        onScroll={({nativeEvent}) =>
          setIsPastPhoto(
            nativeEvent.contentOffset.y > photoHeight - TOOLBAR_HEIGHT,
          )
        }>
        {track && (
          <>
            <TrackPicture
              track={track}
              isFullSize
              style={{height: photoHeight}}
            />
            <TrackSections track={track} detailQuery={detailQuery} />
          </>
        )}
        {track === undefined && (
          <QueryFallback
            query={detailQuery}
            skeleton={<SheetSkeleton photoHeight={photoHeight} />}
          />
        )}
        {track === null && (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('trackDetail.notFoundTitle')}
            message={t('trackDetail.notFoundMessage')}
            action={{label: t('common.back'), onPress: onClose}}
          />
        )}
      </ScrollView>
    </>
  );
}

export function TrackDetailScreen({route}: StackScreenProps<'TrackDetail'>) {
  const {t} = useTranslation();
  const {trackId} = route.params;
  return (
    <Sheet label={t('trackDetail.sheetLabel')} isTall>
      {closeSheet => (
        // A link can change trackId while the sheet is open.
        <SheetContent key={trackId} trackId={trackId} onClose={closeSheet} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  fallback: {flexGrow: 1, backgroundColor: colors.surfaceTint},
}));
