import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useDeviceServices} from '../../contexts/DeviceServices';
import {showToast} from '../../stores/feedback';
import {createStyles, sizes, spacing} from '../../theme';
import type {SheetTrack} from './useTrack';

export const TOOLBAR_HEIGHT = sizes.touchTarget + spacing.lg;

interface Props {
  track: SheetTrack | null | undefined;
  /** Draws a bar with the track's name, for when the photo has scrolled away. */
  isOpaque: boolean;
  onClose: () => void;
}

export function SheetToolbar({track, isOpaque, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {links} = useDeviceServices();
  const shareUrl = track?.status === 'published' && track.shareUrl;

  return (
    <View style={[styles.toolbar, isOpaque && styles.opaque]}>
      {isOpaque && (
        <AppText
          aria-hidden
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {track?.name}
        </AppText>
      )}
      {shareUrl ? (
        <IconButton
          icon="share-variant"
          label={t('trackDetail.share')}
          isRaised={!isOpaque}
          onPress={() =>
            links
              .shareLink({title: track.name, url: shareUrl})
              .catch(() => showToast(t('trackDetail.shareFailed'), 'error'))
          }
        />
      ) : null}
      <IconButton
        icon="close"
        label={t('common.close')}
        isRaised={!isOpaque}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  opaque: {
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
    ...shadows.raised,
  },
  title: {flex: 1},
}));
