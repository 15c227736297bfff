import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getNextBeatDelay } from '@/domain/prepare/compressionBeat';

/** Calls `onBeat` on mount and then at the rate of chest compressions. */
export function useCompressionBeat(onBeat: () => void): void {
  const handleBeat = useLatestCallback(onBeat);
  useEffect(() => {
    const startTime = Date.now();
    let timer: ReturnType<typeof setTimeout>;
    function playBeat() {
      handleBeat();
      timer = setTimeout(playBeat, getNextBeatDelay(Date.now() - startTime));
    }
    playBeat();
    return () => clearTimeout(timer);
  }, [handleBeat]);
}
