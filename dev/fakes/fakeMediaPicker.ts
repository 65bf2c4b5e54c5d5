import type {MediaPicker} from '../../src/contexts/deviceTypes';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readDurationSeconds(videoUri: string): Promise<number | null> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(null);
    video.src = videoUri;
  });
}

export const fakeMediaPicker: MediaPicker = {
  async pickMedia(kind) {
    const file = await chooseFile(kind === 'photo' ? 'image/*' : 'video/*');
    if (!file) {
      return null;
    }
    const previewUri = URL.createObjectURL(file);
    return {
      formPart: file,
      previewUri,
      byteCount: file.size,
      durationSeconds:
        kind === 'video' ? await readDurationSeconds(previewUri) : null,
    };
  },
};
