import { requireOptionalNativeModule } from 'expo';

interface BrowserDataModule {
  clearAsync(): Promise<void>;
}

/**
 * Deletes the in-app browser's cookies, DOM storage and cache on Android. iOS has no such module,
 * since an incognito WebView there writes nothing to disk.
 */
export async function clearBrowserData(): Promise<void> {
  await requireOptionalNativeModule<BrowserDataModule>('BrowserData')?.clearAsync();
}
