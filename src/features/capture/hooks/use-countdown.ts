import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenInteractive } from '@/features/capture/hooks/use-is-screen-interactive';

export const COUNTDOWN_SECONDS = 3;

interface Countdown {
  /** Null while the countdown is not running. */
  remainingSeconds: number | null;
  /** Starts the countdown, or cancels the running one. */
  toggleCountdown: () => void;
}

/** Calls `onFinish` when the countdown ends. Anything that covers the screen cancels it. */
export function useCountdown(onFinish: () => void): Countdown {
  const isInteractive = useIsScreenInteractive();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const handleFinish = useEffectEvent(onFinish);

  if (!isInteractive && remainingSeconds !== null) {
    setRemainingSeconds(null);
  }

  useEffect(() => {
    if (remainingSeconds === null) {
      return;
    }
    const timer = setTimeout(() => {
      const isLastSecond = remainingSeconds === 1;
      setRemainingSeconds(isLastSecond ? null : remainingSeconds - 1);
      if (isLastSecond) {
        handleFinish();
      }
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    toggleCountdown: () => setRemainingSeconds(remainingSeconds === null ? COUNTDOWN_SECONDS : null)
  };
}
