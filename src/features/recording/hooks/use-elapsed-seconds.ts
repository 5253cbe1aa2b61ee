import { useEffect, useState } from 'react';

import type { Recorder } from '@/features/recording/recorder';

const POLL_INTERVAL_MS = 100;

/** Renders its component once per recorded second, so call it from a small one. */
export function useElapsedSeconds(recorder: Recorder): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(() => getElapsedSeconds(recorder));

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(getElapsedSeconds(recorder)),
      POLL_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [recorder]);

  return elapsedSeconds;
}

function getElapsedSeconds(recorder: Recorder): number {
  return Math.floor(recorder.getElapsedMs() / 1000);
}
