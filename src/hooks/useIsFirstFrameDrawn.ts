import { useEffect, useState } from 'react';

/** Turns true one frame after the first render with `isEnabled`. Costly children can wait for it. */
export function useIsFirstFrameDrawn(isEnabled = true): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const frameId = requestAnimationFrame(() => setIsDrawn(true));
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled]);
  return isDrawn;
}
