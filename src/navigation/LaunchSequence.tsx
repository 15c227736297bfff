import { useCallback, useState } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsFirstFrameDrawn } from '@/hooks/useIsFirstFrameDrawn';
import { useSetting } from '@/hooks/useUserData';
import { LaunchScreen } from '@/screens/home/LaunchScreen';

import { NavigationRoot } from './NavigationRoot';

/** Draws the stored banner one frame before the navigator. */
export function LaunchSequence() {
  const [isOnboarded] = useSetting('isOnboarded');
  // iOS mounts the app for a background check too, which needs no screens.
  const [hasBeenOpened, setHasBeenOpened] = useState(false);
  useForegroundEffect(useCallback(() => setHasBeenOpened(true), []));

  const isBannerDrawn = useIsFirstFrameDrawn(hasBeenOpened);
  return isBannerDrawn || !isOnboarded ? <NavigationRoot /> : <LaunchScreen />;
}
