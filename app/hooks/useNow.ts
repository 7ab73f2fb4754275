import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/app/domain/time';

/** Returns the current time, updated every minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const interval = setInterval(updateNow, MS_PER_MINUTE);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
