export function getMediaUrl(baseUrl: string, key: string): string {
  return `${baseUrl}/media/${key}`;
}

/** A photo's thumbnail, or a video's poster frame. */
export function getThumbnailUrl(baseUrl: string, key: string): string {
  return `${getMediaUrl(baseUrl, key)}/thumbnail`;
}
