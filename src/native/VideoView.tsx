import {View} from 'react-native';
import {WebView} from 'react-native-webview';

import type {VideoViewProps} from '../contexts/deviceTypes';

export function VideoView({
  html,
  baseUrl,
  onMessage,
  onError,
  style,
}: VideoViewProps) {
  return (
    <View style={style}>
      <WebView
        source={{html, baseUrl}}
        // The library requires this value for an `html` source.
        originWhitelist={['*']}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onError={() => onError()}
        onContentProcessDidTerminate={() => onError()}
        onRenderProcessGone={() => onError()}
      />
    </View>
  );
}
