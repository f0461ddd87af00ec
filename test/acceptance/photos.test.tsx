import { buildPlayer } from "@test/builders";
import {
  getPlayerRow,
  openNewPlayerEditor,
  readPlayers,
  selectPlayerOption,
} from "@test/playerSteps";
import { pressControl, renderApp, typeText, waitUntilSettled } from "@test/renderApp";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { err, ok } from "neverthrow";

const SAVED_PHOTO_URI = "photos/anna.jpg";

/** Avatars are hidden from screen readers. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderPlayerWithPhoto() {
  const app = await renderApp({ players: [buildPlayer("Anna", { photoUri: SAVED_PHOTO_URI })] });
  app.services.photos.storedPhotoUris.add(SAVED_PHOTO_URI);
  return app;
}

async function openEditorWithPhoto() {
  const app = await renderPlayerWithPhoto();
  await selectPlayerOption("Anna", "Edit player");
  return app;
}

function listPhotoFiles(app) {
  return [...app.services.photos.storedPhotoUris];
}

async function readPhotoUri(app) {
  return (await readPlayers(app))[0].photoUri;
}

test.each([
  ["Camera", "camera"],
  ["Gallery", "gallery"],
])("a photo from the %s shows in the list", async (label, expectedSource) => {
  const app = await renderApp();
  await openNewPlayerEditor();
  await typeText("Name", "Anna");
  await pressControl(label);
  await pressControl("Save");
  expect(app.services.photos.pickPhoto).toHaveBeenCalledWith(expectedSource);
  expect(within(getPlayerRow("Anna")).getByTestId("avatar-photo", INCLUDE_HIDDEN)).toHaveProp(
    "source",
    { uri: `file:///documents/${listPhotoFiles(app)[0]}` },
  );
});

test("a denied camera is explained and leaves the gallery", async () => {
  const app = await renderApp();
  app.services.photos.pickPhoto.mockResolvedValueOnce(err({ code: "cameraDenied" }));
  await openNewPlayerEditor();
  await pressControl("Camera");
  expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
  await pressControl("Gallery");
  expect(screen.getByRole("button", { name: "Remove photo" })).toBeOnTheScreen();
});

test("a cancelled picker keeps the photo", async () => {
  const app = await openEditorWithPhoto();
  app.services.photos.pickPhoto.mockResolvedValueOnce(ok(null));
  await pressControl("Gallery");
  await pressControl("Save");
  expect(await readPhotoUri(app)).toBe(SAVED_PHOTO_URI);
});

test("a missing photo file shows the initials", async () => {
  await renderPlayerWithPhoto();
  await pressControl("Players");
  const row = within(getPlayerRow("Anna"));
  fireEvent(row.getByTestId("avatar-photo", INCLUDE_HIDDEN), "error");
  expect(row.getByText("A", INCLUDE_HIDDEN)).toBeOnTheScreen();
});

describe("no orphan file remains", () => {
  test("after a photo is replaced twice", async () => {
    const app = await openEditorWithPhoto();
    await pressControl("Gallery");
    await pressControl("Camera");
    await pressControl("Save");
    const photoUri = await readPhotoUri(app);
    expect(photoUri).not.toBe(SAVED_PHOTO_URI);
    expect(listPhotoFiles(app)).toEqual([photoUri]);
  });

  test("after a photo is removed", async () => {
    const app = await openEditorWithPhoto();
    await pressControl("Remove photo");
    await pressControl("Save");
    expect(await readPhotoUri(app)).toBeNull();
    expect(listPhotoFiles(app)).toEqual([]);
  });

  test("after the editor is cancelled", async () => {
    const app = await openEditorWithPhoto();
    await pressControl("Gallery");
    await pressControl("Close");
    await app.answerDialog("Discard");
    expect(listPhotoFiles(app)).toEqual([SAVED_PHOTO_URI]);
  });

  test("after the player is deleted", async () => {
    const app = await renderPlayerWithPhoto();
    await selectPlayerOption("Anna", "Delete player");
    await app.answerDialog("Delete");
    expect(listPhotoFiles(app)).toEqual([]);
  });
});

test("closing the editor during a pending write keeps the new photo file", async () => {
  const app = await openEditorWithPhoto();
  await pressControl("Gallery");
  app.storage.holdWrites();
  await pressControl("Save");
  await pressControl("Close");
  await app.answerDialog("Discard");
  app.storage.releaseWrites();
  await waitUntilSettled();
  const photoUri = await readPhotoUri(app);
  expect(photoUri).not.toBe(SAVED_PHOTO_URI);
  expect(listPhotoFiles(app)).toEqual([photoUri]);
});

test("no photo file is deleted while the players cannot be read", async () => {
  const app = await openEditorWithPhoto();
  app.storage.failReads("players");
  await pressControl("Close");
  expect(listPhotoFiles(app)).toEqual([SAVED_PHOTO_URI]);
});
