import { ok } from "neverthrow";
import { createStore } from "@/services/store/createStore";
import { TEST_TIMESTAMP } from "./builders";

/** Shared by all fakes, so that ids stay unique across restarts. */
let idCount = 0;

/** Keeps each dialog open until the test presses one of its buttons. */
function createFakeDialogs() {
  const openDialogs = [];
  return {
    openDialogs,
    showDialog: (dialog) => new Promise((resolve) => openDialogs.push({ ...dialog, resolve })),
  };
}

function createFakePhotos() {
  const storedPhotoUris = new Set();
  return {
    storedPhotoUris,
    pickPhoto: jest.fn(async () => {
      const photoUri = `photos/${++idCount}.jpg`;
      storedPhotoUris.add(photoUri);
      return ok(photoUri);
    }),
    resolvePhotoUri: (photoUri) => `file:///documents/${photoUri}`,
    deletePhotosExcept: async (photoUris) => {
      for (const uri of storedPhotoUris) if (!photoUris.includes(uri)) storedPhotoUris.delete(uri);
    },
  };
}

function createFakeFiles() {
  const textByUri = new Map();
  return {
    textByUri,
    pickFile: jest.fn(async () => null),
    writeCacheFile: async (fileName, text) => {
      const uri = `file:///cache/${fileName}`;
      textByUri.set(uri, text);
      return uri;
    },
  };
}

/** The real store over `storage`, and a fake of every other service. */
export function createFakeServices(storage, { languageTags = ["en-GB"] } = {}) {
  return {
    store: createStore(storage),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    imageCapture: { captureView: jest.fn(async (_, { fileName }) => `file:///cache/${fileName}`) },
    dialogs: createFakeDialogs(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    locale: { getLanguageTags: () => languageTags },
    appearance: { setColorScheme: jest.fn(), hideSplashScreen: jest.fn() },
    ids: { createId: () => `id-${++idCount}` },
    clock: { getTimestamp: () => TEST_TIMESTAMP },
    appVersion: "1.0.0",
  };
}
