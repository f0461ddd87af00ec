import type { KeyValueStorage } from "@/services/store/types";

export const STORAGE_MODES = [
  "normal",
  "writesFail",
  "writesPending",
  "readsFail",
  "readsPending",
] as const;

export type StorageMode = (typeof STORAGE_MODES)[number];

declare global {
  interface Window {
    /** Switches the preview's storage mode at run time. Pending operations resume in `mode`. */
    setStorageMode(mode: StorageMode): void;
  }
}

/** Wraps `storage` so that its reads or writes can be made to reject or to stay pending. */
export function withStorageMode(
  storage: KeyValueStorage,
): KeyValueStorage & Pick<Window, "setStorageMode"> {
  let currentMode: StorageMode = "normal";
  const pendingCallbacks: (() => void)[] = [];

  async function runOperation<Value>(kind: "reads" | "writes", operation: () => Promise<Value>) {
    while (currentMode === `${kind}Pending`) {
      await new Promise<void>((resolve) => pendingCallbacks.push(resolve));
    }
    if (currentMode === `${kind}Fail`) throw new Error(`The storage mode is "${currentMode}"`);
    return operation();
  }

  return {
    getItem: (key) => runOperation("reads", () => storage.getItem(key)),
    getAllKeys: () => runOperation("reads", () => storage.getAllKeys()),
    setItem: (key, value) => runOperation("writes", () => storage.setItem(key, value)),
    removeItem: (key) => runOperation("writes", () => storage.removeItem(key)),
    setStorageMode(mode) {
      currentMode = mode;
      for (const resume of pendingCallbacks.splice(0)) resume();
    },
  };
}
