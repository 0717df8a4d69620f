import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Advances every minute, so that a relative time on an open screen stays true. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return now;
}
