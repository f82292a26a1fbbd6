import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../utils/time';
import { useServices } from './services';

/** The time, kept fresh to the minute. Timers sleep in the background, so waking refreshes it too. */
export function useNow(): Date {
  const { now } = useServices();
  const [time, setTime] = useState(now);

  useEffect(() => {
    const refresh = (): void => setTime(now());
    const timer = setInterval(refresh, MINUTE_MS);
    const waking = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [now]);

  return time;
}
