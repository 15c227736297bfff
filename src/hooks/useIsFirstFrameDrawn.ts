import { startTransition, useEffect, useState } from 'react';

/** Turns true after the first frame, in a render that a tap can interrupt. */
export function useIsFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isDrawn;
}
