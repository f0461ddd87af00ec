import { useEffect, useState } from "react";

const INDICATOR_DELAY_MS = 150;

/** Becomes true once `isPending` has lasted long enough for an indicator not to flicker. */
export function useIsSlow(isPending: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isPending) return;
    const timeout = setTimeout(() => setHasElapsed(true), INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [isPending]);
  return isPending && hasElapsed;
}
