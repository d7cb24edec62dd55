import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Renders again as time passes, so that "today" and "4 minutes ago" stay true on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
