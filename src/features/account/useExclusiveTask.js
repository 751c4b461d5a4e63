import {useRef, useState} from 'react';

/** Returns `runTask(task)`, which ignores a call while an earlier task is pending. */
export function useExclusiveTask() {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables its button.
  const isPendingRef = useRef(false);

  async function runTask(task) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await task();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {isPending, runTask};
}
