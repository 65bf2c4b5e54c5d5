import {escape} from 'lodash-es';

import {REQUEST_TIMEOUT_MS} from '../../api/fetchWithTimeout';

export const PLAYBACK_FAILED_MESSAGE = 'playbackFailed';

interface PlayerOptions {
  videoUrl: string;
  posterUrl: string;
  label: string;
}

/**
 * Builds the page that plays a video. A WebView reports no media errors, so the
 * page posts PLAYBACK_FAILED_MESSAGE on an error or a loading timeout.
 */
export function buildPlayerHtml({
  videoUrl,
  posterUrl,
  label,
}: PlayerOptions): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(label)}</title>
<style>
  html, body { height: 100%; margin: 0; background: black; }
  video { display: block; width: 100%; height: 100%; }
</style>
<script>
  function reportFailure() {
    window.ReactNativeWebView.postMessage('${PLAYBACK_FAILED_MESSAGE}');
  }
  const loadTimer = setTimeout(reportFailure, ${REQUEST_TIMEOUT_MS});
</script>
<video
  src="${escape(videoUrl)}"
  poster="${escape(posterUrl)}"
  aria-label="${escape(label)}"
  autoplay controls playsinline controlslist="nodownload"
  onerror="reportFailure()"
  onloadedmetadata="clearTimeout(loadTimer)"></video>
</html>`;
}
