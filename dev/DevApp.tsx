import { App } from '@/App';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DevEnvironment } from './devEnvironment';
import { ScenarioPanel } from './panel/ScenarioPanel';
import type { DevPlatform } from './platform';

interface DevAppProps {
  Frame: DevPlatform['Frame'];
  whenCreated: Promise<DevEnvironment>;
}

export function DevApp({ Frame, whenCreated }: DevAppProps) {
  const [environment, setEnvironment] = useState<DevEnvironment>();
  useEffect(() => void whenCreated.then(setEnvironment), [whenCreated]);
  if (!environment) return null;

  return (
    <SafeAreaProvider>
      <Frame>
        <ScenarioPanel environment={environment} />
        <App runtime={environment.runtime} />
      </Frame>
    </SafeAreaProvider>
  );
}
