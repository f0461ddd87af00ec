/** The IndexedDB databases that stand in for AsyncStorage and for the photo directory. */
export const DATABASE_NAMES = { storage: "wenzel-storage", photos: "wenzel-photos" } as const;

/** The name of the only object store in each database. */
export const OBJECT_STORE_NAME = "entries";
