import { useRef, useState } from 'react';

/** Returns `{ isRunning, runTask }`. `runTask(task)` awaits `task()`, unless an earlier task is still running. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables its button.
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
