import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. A call made while `action` is running is ignored. */
export function useExclusiveAction(action) {
  // The second tap of a double tap can arrive before the next render, so the guard is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
