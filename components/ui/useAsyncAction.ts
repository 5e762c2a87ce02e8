import { useRef, useState } from 'react';

/** Runs `action` once at a time, so a double tap has no extra effect. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
  onError: (error: unknown) => void,
) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action(...args).catch(onError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning] as const;
}
