import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useApi} from '../api/ApiContext';
import {getMediaUrl, getThumbnailUrl} from '../api/mediaUrls';
import type {Schemas} from '../api/types';
import {CoverArt} from '../assets/CoverArt';
import {COVER_PALETTES} from '../assets/coverPalettes';
import {useDeviceServices} from '../contexts/DeviceServices';

interface Props {
  track: Pick<Schemas['TrackSummary'], 'id' | 'type' | 'photoKey'>;
  /** Loads the full photo over the thumbnail. */
  isFullSize?: boolean;
  /** Must give the picture a size. */
  style: StyleProp<ViewStyle>;
}

/**
 * Stacks the type's cover, the thumbnail and the photo, so that the best
 * picture that has loaded shows, offline too.
 */
export function TrackPicture({track, isFullSize = false, style}: Props) {
  const {baseUrl} = useApi();
  const {CachedImage} = useDeviceServices();
  const palettes = COVER_PALETTES[track.type];
  const variantSeed = parseInt(track.id.slice(-4), 16) || 0;
  const uris = track.photoKey ? [getThumbnailUrl(baseUrl, track.photoKey)] : [];
  if (track.photoKey && isFullSize) {
    uris.push(getMediaUrl(baseUrl, track.photoKey));
  }

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <CoverArt
          palette={palettes[variantSeed % palettes.length]}
          isMirrored={variantSeed % 2 === 1}
        />
      </View>
      {uris.map(uri => (
        <CachedImage key={uri} uri={uri} style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
