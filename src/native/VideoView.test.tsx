import {render} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';

import {VideoView} from './VideoView';

jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

function renderVideoView() {
  const listeners = {onMessage: jest.fn(), onError: jest.fn()};
  render(
    <VideoView html="<video>" baseUrl="https://berm.example" {...listeners} />,
  );
  return {...listeners, webViewProps: WebView.mock.lastCall[0]};
}

test('a message from the page is forwarded', () => {
  const {onMessage, webViewProps} = renderVideoView();

  webViewProps.onMessage({nativeEvent: {data: 'error'}});

  expect(onMessage).toHaveBeenCalledWith('error');
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s is reported as an error',
  eventName => {
    const {onError, webViewProps} = renderVideoView();

    webViewProps[eventName]({nativeEvent: {}});

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
