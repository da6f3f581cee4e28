import { startTransition, useEffect, useState } from 'react';

/** Follows `value`, in an interruptible render, once it has not changed for `delayMs`. */
export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDebouncedValue(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
