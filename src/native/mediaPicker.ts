import {
  type ImageLibraryOptions,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {MediaPicker} from '../contexts/deviceTypes';

const PICKER_OPTIONS: Record<'photo' | 'video', ImageLibraryOptions> = {
  // Without both options, iOS returns HEIC data labelled as image/jpg.
  photo: {
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: 0.9,
  },
  video: {
    mediaType: 'video',
    assetRepresentationMode: 'compatible',
    formatAsMp4: true,
  },
};

export const mediaPicker: MediaPicker = {
  async pickMedia(kind) {
    const response = await launchImageLibrary(PICKER_OPTIONS[kind]);
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `The ${kind} picker returned no file: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    return {
      formPart: {
        uri: asset.uri,
        name: asset.fileName ?? kind,
        // Android rejects a multipart file without a type.
        type: asset.type ?? 'application/octet-stream',
      },
      previewUri: asset.uri,
      byteCount: asset.fileSize ?? null,
      durationSeconds: asset.duration ?? null,
    };
  },
};
