import { useEffect, useState } from 'react';

/** False until the component's first render is on screen. Costly children can wait for it. */
export function useIsFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsDrawn(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isDrawn;
}
