import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from '@/components/layout/AppearanceProvider';
import { AppFrame } from '@/components/layout/AppFrame';
import { useQueryEnvironment } from '@/hooks/useQueryEnvironment';
import { RuntimeContext } from '@/hooks/useRuntime';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { Runtime } from '@/services/runtime';
import { FONT_ASSETS } from '@/theme/textStyles';

export function App({ runtime }: { runtime: Runtime }) {
  const queryClient = useQueryEnvironment(runtime.services);
  // Native builds embed the fonts. Elsewhere they load here, and a warning does not wait for them.
  useFonts(FONT_ASSETS);

  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void runtime.whenReady.then(() => {
      // The background task may have created the runtime hours before the app was opened.
      runtime.clock.set(Date.now());
      setIsReady(true);
    });
  }, [runtime]);
  // The splash screen stays until the first view is drawn.
  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <AppFrame>
                <NavigationRoot />
              </AppFrame>
            </AppearanceProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
