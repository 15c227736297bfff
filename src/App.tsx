import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from '@/components/layout/AppearanceProvider';
import { AppFrame } from '@/components/layout/AppFrame';
import { useFirstFrameEffect } from '@/hooks/useFirstFrame';
import { RuntimeContext } from '@/hooks/useRuntime';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { createErrorLogger } from '@/services/diagnostics/errorLog';
import type { Runtime } from '@/services/runtime';

function AppContent({ runtime }: { runtime: Runtime }) {
  useFirstFrameEffect(runtime.reportFirstFrame);
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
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

export function App({ runtime }: { runtime: Runtime }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // Without its fonts the app still works, in the system's typeface.
    const whenFontsLoaded = runtime.services.loadFonts().catch(createErrorLogger('Load fonts'));
    void Promise.all([runtime.whenReady, whenFontsLoaded]).then(() => setIsReady(true));
  }, [runtime]);
  // The splash screen stays until the first view is drawn.
  return isReady ? <AppContent runtime={runtime} /> : null;
}
