import { WebView } from 'react-native-webview';

import { parseWebUrl } from '@/domain/text/webUrl';

import type { BrowserViewProps } from '../services';

export function DeviceBrowserView({ url, onError }: BrowserViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      // Leaves no cookies behind that "Clear local data" would miss.
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      // Origins outside the whitelist are handed to other apps, so all pass and are checked below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => parseWebUrl(request.url) !== null}
      onError={onError}
    />
  );
}
