import { useEffect, useState } from 'react';
import { getServerTime } from '../services/clock';

/** The server's time, renewed every `everyMs`, for ages and timers that move without a reload. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
