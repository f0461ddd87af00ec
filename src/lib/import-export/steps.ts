/** A long computation. It yields its progress in records (rounds and games) and returns `Value`. */
export type Steps<Value> = Generator<{ completedCount: number; totalCount: number }, Value, void>;

const RECORD_COUNT_PER_PAUSE = 500;

export function runSteps<Value>(steps: Steps<Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Awaits `onPause` with the completed fraction (0 to 1) after about every 500 records. To let the
 * screen update, `onPause` must wait for a timer or a frame, not only for a resolved promise.
 */
export async function runStepsWithPauses<Value>(
  steps: Steps<Value>,
  onPause: (completedFraction: number) => Promise<void>,
): Promise<Value> {
  let countAtLastPause = 0;
  let step = steps.next();
  while (!step.done) {
    const { completedCount, totalCount } = step.value;
    if (completedCount - countAtLastPause >= RECORD_COUNT_PER_PAUSE) {
      countAtLastPause = completedCount;
      await onPause(completedCount / totalCount);
    }
    step = steps.next();
  }
  return step.value;
}
