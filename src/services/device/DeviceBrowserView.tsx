import { useEffect } from 'react';
import { WebView } from 'react-native-webview';

import { parseWebUrl } from '@/domain/text/webUrl';

import type { BrowserViewProps } from '../services';
import { subscribeToForeground } from './appState';
import { clearBrowserData } from './deviceBrowserData';
import { createErrorLogger } from '../diagnostics/errorLog';

function discardPageData(): void {
  clearBrowserData().catch(createErrorLogger('Clear browser data'));
}

export function DeviceBrowserView({ url, onError }: BrowserViewProps) {
  useEffect(() => discardPageData, []);
  // The system can end a background app without unmounting anything.
  useEffect(
    () => subscribeToForeground((isInForeground) => isInForeground || discardPageData()),
    [],
  );

  return (
    <WebView
      source={{ uri: url }}
      // On Android this only clears cookies and the cache on opening.
      incognito
      thirdPartyCookiesEnabled={false}
      startInLoadingState
      setSupportMultipleWindows={false}
      // Origins outside the whitelist are handed to other apps, so all pass and are checked below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => parseWebUrl(request.url) !== null}
      onError={onError}
    />
  );
}
