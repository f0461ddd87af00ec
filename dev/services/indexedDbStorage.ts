import { createStore, del, get, keys, set } from "idb-keyval";
import type { KeyValueStorage } from "@/services/store/types";
import { DATABASE_NAMES, OBJECT_STORE_NAME } from "./databases";

const database = createStore(DATABASE_NAMES.storage, OBJECT_STORE_NAME);

export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
};
