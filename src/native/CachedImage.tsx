import FastImage from '@d11/react-native-fast-image';
import {StyleSheet, View} from 'react-native';

import type {CachedImageProps, ImageCache} from '../contexts/deviceTypes';

// FastImage's default cache policy treats a URL as immutable, as media URLs are.

export const imageCache: ImageCache = {
  prefetchImages(uris) {
    FastImage.preload(uris.map(uri => ({uri})));
  },
};

export function CachedImage({uri, style}: CachedImageProps) {
  return (
    <View style={[styles.box, style]}>
      <FastImage source={{uri}} resizeMode="cover" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {overflow: 'hidden'},
  image: {flex: 1},
});
