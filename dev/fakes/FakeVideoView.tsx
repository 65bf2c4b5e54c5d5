import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {VideoViewProps} from '../../src/contexts/deviceTypes';

const MESSAGE_BRIDGE = `<script>
  window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, '*')};
</script>`;

export function FakeVideoView({
  html,
  baseUrl,
  onMessage,
  style,
}: VideoViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        className="fill"
        title="Video player"
        allow="autoplay; fullscreen"
        srcDoc={`<base href="${baseUrl}">${MESSAGE_BRIDGE}${html}`}
      />
    </View>
  );
}
