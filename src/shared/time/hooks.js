import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addLocalDays } from './localDate';
import { getParisDate, getParisMidnight } from './paris';

// Timers do not run while the app is in the background.
function subscribeToForeground(listener) {
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
}

/** Returns epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}

/** Returns the local date in Paris, updated at midnight and on return to the foreground. */
export function useToday() {
  const [today, setToday] = useState(() => getParisDate(Date.now()));

  useEffect(() => {
    let timer;
    function updateToday() {
      const now = Date.now();
      const localDate = getParisDate(now);
      setToday(localDate);
      clearTimeout(timer);
      timer = setTimeout(updateToday, getParisMidnight(addLocalDays(localDate, 1)) - now);
    }

    updateToday();
    const subscription = subscribeToForeground(updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
