import { useCallback, useRef, useState } from "react";

interface PendingTask {
  isPending: boolean;
  /** Ignores `task` while an earlier one is pending, so that a double tap runs it once. */
  runTask: (task: () => PromiseLike<unknown>) => Promise<void>;
}

export function usePendingTask(): PendingTask {
  const [isPending, setIsPending] = useState(false);
  // The second tap can arrive before React renders `isPending`.
  const isRunning = useRef(false);

  const runTask = useCallback<PendingTask["runTask"]>(async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await task();
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }, []);

  return { isPending, runTask };
}
