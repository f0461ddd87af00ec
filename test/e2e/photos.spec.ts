import { expect, test } from "./support/fixtures";
import { chooseFile, getControl, getVisibleByTestId, pressControl } from "./support/steps";

async function openNewPlayerForm(page, url) {
  await page.goto(url);
  await pressControl(page, "Players", "tab");
  await pressControl(page, "Add player");
}

async function pickGalleryPhoto(page) {
  const photo = { name: "photo.png", mimeType: "image/png", buffer: await page.screenshot() };
  await chooseFile(page, "Gallery", photo);
}

test("a player's photo survives a reload", async ({ page }) => {
  await openNewPlayerForm(page, "/");
  await page.getByRole("textbox", { name: "Name" }).fill("Anna");
  await pickGalleryPhoto(page);
  await expect(getControl(page, "Remove photo")).toBeVisible();
  await pressControl(page, "Save");
  await expect(getControl(page, "Anna")).toBeVisible();

  await page.reload();
  await pressControl(page, "Players", "tab");

  const photo = getControl(page, "Anna").getByTestId("avatar-photo").locator("img");
  await expect(photo).toHaveJSProperty("naturalWidth", 512);
});

test("a denied camera is explained, and the gallery still works", async ({ page }) => {
  await openNewPlayerForm(page, "/?camera=denied");

  await pressControl(page, "Camera");

  await expect(page.getByTestId("toast")).toContainText("Camera access is off");
  await pickGalleryPhoto(page);
  await expect(getVisibleByTestId(page, "avatar-photo")).toBeVisible();
});
