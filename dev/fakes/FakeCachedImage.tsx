import {useEffect, useState} from 'react';
import {View} from 'react-native';

import type {
  CachedImageProps,
  ImageCache,
} from '../../src/contexts/deviceTypes';

const objectUrls = new Map<string, string>();

/** Resolves to a local URL of the image, or to null when it cannot be loaded. */
async function loadImage(uri: string): Promise<string | null> {
  if (uri.startsWith('blob:')) {
    return uri;
  }
  const cache = await caches.open('images');
  if (!(await cache.match(uri))) {
    await cache.add(uri).catch(() => null);
  }
  const image = await (await cache.match(uri))?.blob();
  if (image && !objectUrls.has(uri)) {
    objectUrls.set(uri, URL.createObjectURL(image));
  }
  return objectUrls.get(uri) ?? null;
}

export const fakeImageCache: ImageCache = {
  prefetchImages: uris => uris.forEach(loadImage),
};

/** Uses the browser's Cache API in place of the phone's disk cache. */
export function FakeCachedImage({uri, style}: CachedImageProps) {
  const [sources, setSources] = useState<Record<string, string | null>>({});
  useEffect(() => {
    loadImage(uri).then(source =>
      setSources(previous => ({...previous, [uri]: source})),
    );
  }, [uri]);

  const source = objectUrls.get(uri) ?? sources[uri];
  return (
    <View style={style}>
      {source && <img className="fill" alt="" src={source} data-uri={uri} />}
    </View>
  );
}
