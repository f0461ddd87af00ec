import { useCallback, useState } from "react";

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;

/** Holds progress as a whole percentage, so that a long task causes at most 100 renders. */
export function useProgress(): { percentage: number; reportProgress: ProgressListener } {
  const [percentage, setPercentage] = useState(0);
  const reportProgress = useCallback<ProgressListener>(
    (completedFraction) => setPercentage(Math.floor(100 * completedFraction)),
    [],
  );
  return { percentage, reportProgress };
}
