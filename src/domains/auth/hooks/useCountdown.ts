import { useEffect, useState } from "react";

/** Counts down from `durationSeconds`. It reads the clock, as timers pause in the background. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [startMs, setStartMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(Math.round((nowMs - startMs) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return { remainingSeconds, restartCountdown: () => setStartMs(Date.now()) };
}
