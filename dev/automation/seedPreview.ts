import type { Page } from "@playwright/test";
import { createStore } from "@/services/store/createStore";
import { type SampleData, writeSampleData } from "../sample-data/writeSampleData";
import { DATABASE_NAMES, OBJECT_STORE_NAME } from "../services/databases";

/** A page of the preview's origin on which the app does not run. */
const BLANK_PAGE_PATH = "/blank";

interface PreviewSeed extends Partial<SampleData> {
  /** Image data URIs by `photoUri`. */
  photos?: Record<string, string>;
  /** Stored text by key, written last: for example an unreadable value. */
  rawValues?: Record<string, string>;
}

/** Returns the keys and values that the app's store writes for `data`. */
async function serializeSampleData(data: SampleData): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const store = createStore({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  });
  await writeSampleData(store, data);
  return values;
}

function replaceEntries(page: Page, databaseName: string, entries: [string, string][]) {
  return page.evaluate(
    ({ databaseName, objectStoreName, entries }) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(objectStoreName);
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction(objectStoreName, "readwrite");
          const objectStore = transaction.objectStore(objectStoreName);
          objectStore.clear();
          for (const [key, value] of entries) objectStore.put(value, key);
          transaction.oncomplete = () => resolve(request.result.close());
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    { databaseName, objectStoreName: OBJECT_STORE_NAME, entries },
  );
}

/**
 * Replaces all that the preview has stored. The context of `page` needs a `baseURL`. The app is
 * not running afterwards: `page.goto("/")` starts it.
 */
export async function seedPreview(page: Page, seed: PreviewSeed): Promise<void> {
  const { players = [], rounds = [], settings, photos = {}, rawValues = {} } = seed;
  const values = await serializeSampleData({ players, rounds, settings });
  await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: "text/html" }));
  await page.goto(BLANK_PAGE_PATH);
  await page.unroute(BLANK_PAGE_PATH);
  await replaceEntries(page, DATABASE_NAMES.storage, [...values, ...Object.entries(rawValues)]);
  await replaceEntries(page, DATABASE_NAMES.photos, Object.entries(photos));
}
