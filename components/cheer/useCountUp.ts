import { useEffect, useState } from 'react';

import { useIsCalm } from '@/context/CalmContext';

const INTERVAL_MS = 70;
/** Each update covers this fraction of the remaining distance, so the count eases out. */
const APPROACH_RATE = 0.2;

/** Counts up to `target`. A lower target is shown at once, so a loss is never emphasized. */
export function useCountUp(target: number, initialValue = target): number {
  const isCalm = useIsCalm();
  const [value, setValue] = useState(initialValue);
  if (value > target || (isCalm && value < target)) setValue(target);

  useEffect(() => {
    if (value >= target) return;
    const nextValue = value + Math.ceil((target - value) * APPROACH_RATE);
    const timeout = setTimeout(() => setValue(nextValue), INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [target, value]);

  return value;
}
