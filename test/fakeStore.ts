/**
 * An in-memory `KeyValueStorage` with fault injection. Pass it to `createStore`; a second store over
 * the same storage is a restart. Both `setItem` and `removeItem` count as writes.
 */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const readKeys = [];
  const writtenKeys = [];
  let shouldFailWrite = (_writeNumber) => false;
  let shouldFailRead = (_key) => false;
  let stop = null;
  let hold = null;

  async function performWrite(key, applyWrite) {
    const writeNumber = writtenKeys.push(key);
    if (stop && writeNumber >= stop.writeNumber) {
      stop.resolve();
      await new Promise(() => {});
    }
    await hold?.promise;
    if (shouldFailWrite(writeNumber)) throw new Error(`Injected write failure for key "${key}"`);
    applyWrite();
  }

  function releaseWrites() {
    hold?.resolve();
    hold = null;
  }

  return {
    async getItem(key) {
      readKeys.push(key);
      if (shouldFailRead(key)) throw new Error(`Injected read failure for key "${key}"`);
      return entries.get(key) ?? null;
    },
    async getAllKeys() {
      if (shouldFailRead(undefined)) throw new Error("Injected failure of getAllKeys");
      return [...entries.keys()];
    },
    setItem: (key, value) => performWrite(key, () => entries.set(key, value)),
    removeItem: (key) => performWrite(key, () => entries.delete(key)),

    /** Rejects every write from the `ordinal`-th next one on. By default, that is all of them. */
    failWrites(ordinal = 1) {
      const firstWriteNumber = writtenKeys.length + ordinal;
      shouldFailWrite = (writeNumber) => writeNumber >= firstWriteNumber;
    },
    /** Rejects only the `ordinal`-th next write, counted from 1. */
    failAtWrite(ordinal) {
      const failingWriteNumber = writtenKeys.length + ordinal;
      shouldFailWrite = (writeNumber) => writeNumber === failingWriteNumber;
    },
    /** Simulates a force-quit: the `ordinal`-th next write never settles. Resolves when it starts. */
    stopAtWrite(ordinal) {
      return new Promise((resolve) => {
        stop = { writeNumber: writtenKeys.length + ordinal, resolve };
      });
    },
    /** Rejects the reads of `failingKey`, or all reads if it is omitted. */
    failReads(failingKey = undefined) {
      shouldFailRead = (key) => failingKey === undefined || key === failingKey;
    },
    /** Keeps writes pending until `releaseWrites`. */
    holdWrites() {
      if (hold) return;
      hold = {};
      hold.promise = new Promise((resolve) => {
        hold.resolve = resolve;
      });
    },
    releaseWrites,
    /** Ends all injected faults and releases held writes. A stopped write stays pending. */
    clearFaults() {
      shouldFailWrite = () => false;
      shouldFailRead = () => false;
      stop = null;
      releaseWrites();
    },
    dumpEntries: () => Object.fromEntries(entries),
    /** The key of every read so far, in order. */
    getReadKeys: () => [...readKeys],
    /** The key of every attempted write so far, in order. */
    getWrittenKeys: () => [...writtenKeys],
  };
}
