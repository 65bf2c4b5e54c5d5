import {ceil} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useApi} from '../../../api/ApiContext';
import {getMediaUrl, getThumbnailUrl} from '../../../api/mediaUrls';
import {BYTES_PER_MEGABYTE, type MediaKind} from '../../../api/uploads';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Pill} from '../../../components/Pill';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import type {PickedMedia} from '../../../contexts/deviceTypes';
import {createStyles, sizes} from '../../../theme';

export const MEDIA_ICONS = {photo: 'camera', video: 'video'} as const;

interface Props {
  kind: MediaKind;
  /** A picked file, or the key of a stored one. */
  source: PickedMedia | string;
}

/** A picked video has no poster frame until the server has made one. */
function getPictureUri(baseUrl: string, {kind, source}: Props): string | null {
  if (typeof source !== 'string') {
    return kind === 'photo' ? source.previewUri : null;
  }
  return (kind === 'photo' ? getMediaUrl : getThumbnailUrl)(baseUrl, source);
}

export function MediaPreview({kind, source}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {CachedImage} = useDeviceServices();
  const uri = getPictureUri(useApi().baseUrl, {kind, source});
  return (
    <View style={styles.frame}>
      <Icon name={MEDIA_ICONS[kind]} size={sizes.iconLarge} />
      {typeof source !== 'string' && source.byteCount !== null && (
        <AppText variant="label" color="primary">
          {t('trackAdmin.media.fileSize', {
            megabytes: ceil(source.byteCount / BYTES_PER_MEGABYTE, 1),
          })}
        </AppText>
      )}
      {uri && <CachedImage uri={uri} style={StyleSheet.absoluteFill} />}
      {typeof source !== 'string' && (
        <Pill
          tone="warning"
          icon="cloud-upload-outline"
          label={t('trackAdmin.media.uploadsOnSave')}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  frame: {
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.segmentTrack,
  },
  pill: {position: 'absolute', top: spacing.md, left: spacing.md},
}));
