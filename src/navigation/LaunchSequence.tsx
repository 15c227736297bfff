import { useCallback, useState } from 'react';

import { useSourcePolling } from '@/hooks/events/useSourcePolling';
import { useClockTicks } from '@/hooks/useClock';
import { isInForeground, useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsFirstFrameDrawn } from '@/hooks/useIsFirstFrameDrawn';
import { useSetting } from '@/hooks/useUserData';
import { LaunchScreen } from '@/screens/home/LaunchScreen';

import { NavigationRoot } from './NavigationRoot';

function SourcePolling() {
  useSourcePolling();
  return null;
}

/** One step a frame: the stored banner, the requests, and then the navigator while they travel. */
export function LaunchSequence() {
  useClockTicks();
  const [isOnboarded] = useSetting('isOnboarded');
  // iOS mounts the app for a background check too, which must not start the foreground's work.
  const [hasBeenOpened, setHasBeenOpened] = useState(isInForeground);
  useForegroundEffect(useCallback(() => setHasBeenOpened(true), []));

  const isBannerDrawn = useIsFirstFrameDrawn(hasBeenOpened);
  const areRequestsSent = useIsFirstFrameDrawn(isBannerDrawn);
  return (
    <>
      {isBannerDrawn && isOnboarded && <SourcePolling />}
      {areRequestsSent || !isOnboarded ? <NavigationRoot /> : <LaunchScreen />}
    </>
  );
}
