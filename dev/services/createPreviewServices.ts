import { createStore } from "@/services/store/createStore";
import type { Services } from "@/services/types";
import packageJson from "../../package.json";
import type { UrlSwitches } from "../parseUrlSwitches";
import { generateSampleSet } from "../sample-data/generateSampleSet";
import { writeSampleData } from "../sample-data/writeSampleData";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { imageCapture } from "./imageCapture";
import { indexedDbStorage } from "./indexedDbStorage";
import { createPhotos } from "./photos";
import { sharing } from "./sharing";
import { withStorageMode } from "./storageMode";

/** Stands in for what a desktop browser has no equivalent of. */
function doNothing(): void {}

async function loadSampleSetIfEmpty(): Promise<void> {
  const store = createStore(indexedDbStorage);
  const hasNoPlayers = await store
    .getPlayers()
    .map((players) => players.length === 0)
    .unwrapOr(false);
  const hasNoRounds = await store
    .listRounds()
    .map(({ summaries }) => summaries.length === 0)
    .unwrapOr(false);
  if (hasNoPlayers && hasNoRounds) await writeSampleData(store, generateSampleSet());
}

export async function createPreviewServices(switches: UrlSwitches): Promise<Services> {
  if (switches.sample !== undefined) await loadSampleSetIfEmpty();

  const storage = withStorageMode(indexedDbStorage);
  storage.setStorageMode(switches.storage);
  window.setStorageMode = storage.setStorageMode;

  return {
    store: createStore(storage),
    photos: await createPhotos({ isCameraDenied: switches.camera === "denied" }),
    files,
    sharing,
    imageCapture,
    dialogs,
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    locale: { getLanguageTags: () => [...navigator.languages] },
    appearance: {
      setColorScheme: (theme) => document.documentElement.setAttribute("data-theme", theme),
      hideSplashScreen: doNothing,
    },
    ids: { createId: () => crypto.randomUUID() },
    clock: { getTimestamp: () => new Date().toISOString() },
    appVersion: packageJson.version,
  };
}
