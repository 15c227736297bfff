import { startTransition, useCallback, useEffect, useState } from 'react';

/** Calls `effect` one frame after mount. `effect` must keep its identity between renders. */
export function useFirstFrameEffect(effect: () => void): void {
  useEffect(() => {
    const frameId = requestAnimationFrame(() => effect());
    return () => cancelAnimationFrame(frameId);
  }, [effect]);
}

/** Turns true after the first frame, in a render that a tap can interrupt. */
export function useIsFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useFirstFrameEffect(useCallback(() => startTransition(() => setIsDrawn(true)), []));
  return isDrawn;
}
