import type { Result } from "neverthrow";
import { useCallback, useEffect, useRef, useState } from "react";
import type { StoreError } from "@/services/store/types";

type QueryResult<Value> = Result<Value, StoreError>;

interface StoreQuery<Value> {
  /** Null until the first read settles. A reload keeps the previous result meanwhile. */
  result: QueryResult<Value> | null;
  reload: () => void;
}

/** Runs `query` on mount and whenever its identity changes, so it must be memoized. */
export function useStoreQuery<Value>(
  query: () => PromiseLike<QueryResult<Value>>,
): StoreQuery<Value> {
  const [result, setResult] = useState<QueryResult<Value> | null>(null);
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    query().then((settled) => {
      if (requestId === latestRequestId.current) setResult(settled);
    });
  }, [query]);

  useEffect(reload, [reload]);
  return { result, reload };
}
