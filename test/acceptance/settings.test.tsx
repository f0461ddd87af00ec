import { pressControl, renderApp, typeText, waitUntilSettled } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl("Settings");
  return app;
}

async function restartOnSettings(app) {
  await app.restart();
  await pressControl("Settings");
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

test("the default method survives a restart", async () => {
  const app = await renderSettings();
  await pressControl(/^Counting method/);
  await pressControl(/^Bierlachs/, "radio");
  await restartOnSettings(app);
  expect(getRow("Counting method, Bierlachs")).toBeOnTheScreen();
});

test("a failed write is reported and keeps the previous choice", async () => {
  const app = await renderSettings();
  app.storage.failWrites();
  await pressControl(/^Counting method/);
  await pressControl(/^Plus/, "radio");
  expect(screen.getByText("Not saved: storage error")).toBeOnTheScreen();
  expect(getRow("Counting method, Seeger-Fabian")).toBeOnTheScreen();
});

describe("the default rate", () => {
  test("accepts a fraction with a decimal comma", async () => {
    const app = await renderSettings();
    await pressControl(/^Rate per point/);
    await typeText("Rate per point", "0,25");
    await pressControl("Save");
    await restartOnSettings(app);
    expect(getRow("Rate per point, 1/4 cent")).toBeOnTheScreen();
  });

  test("refuses a negative number", async () => {
    const app = await renderSettings();
    await pressControl(/^Rate per point/);
    await typeText("Rate per point", "-1");
    await pressControl("Save");
    expect(screen.getByText(/^Enter 0 to 999 cents/)).toBeOnTheScreen();
    expect(app.storage.getWrittenKeys()).toEqual([]);
  });
});

describe("the currency symbol", () => {
  test("is saved from a shortcut", async () => {
    await renderSettings();
    await pressControl(/^Currency symbol/);
    await pressControl("CHF", "radio");
    await pressControl("Save");
    expect(getRow("Currency symbol, CHF")).toBeOnTheScreen();
  });

  test.each([" ", "Francs"])("refuses %j", async (symbol) => {
    const app = await renderSettings();
    await pressControl(/^Currency symbol/);
    await typeText("Currency symbol", symbol);
    await pressControl("Save");
    expect(screen.getByText("Enter a symbol of 1 to 5 characters.")).toBeOnTheScreen();
    expect(app.storage.getWrittenKeys()).toEqual([]);
  });
});

test("the chosen theme is applied to native views", async () => {
  const app = await renderSettings();
  await pressControl(/^Theme/);
  await pressControl("Dark", "radio");
  expect(app.services.appearance.setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("a choice is saved if the next sheet opens before the first is dismissed", async () => {
  const app = await renderSettings();
  await pressControl(/^Theme/);
  const controls = [screen.getByRole("radio", { name: "Dark" }), getRow(/^Language/)];
  act(() => {
    for (const control of controls) fireEvent.press(control);
  });
  await waitUntilSettled();
  expect(app.services.appearance.setColorScheme).toHaveBeenLastCalledWith("dark");
});

describe("the language", () => {
  test("follows the phone", async () => {
    await renderApp({ languageTags: ["de-AT"] });
    await pressControl("Einstellungen");
    expect(getRow("Sprache, System")).toBeOnTheScreen();
  });

  test("follows a change of the phone's language when the app returns to the foreground", async () => {
    const languageTags = ["en-GB"];
    await renderApp({ languageTags });
    languageTags.unshift("de-DE");
    act(() => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
    });
    expect(screen.getByText("Noch keine Runden")).toBeOnTheScreen();
  });

  test("can be overridden without a restart", async () => {
    await renderSettings();
    await pressControl(/^Language/);
    await pressControl("Deutsch", "radio");
    expect(getRow("Sprache, Deutsch")).toBeOnTheScreen();
  });
});

test("About gives the version, the privacy statement, the backup note and the methods", async () => {
  await renderSettings();
  await pressControl(/^About Wenzel/);
  const expectedTexts = [/Version 1\.0\.0/, /collects no data/, /only backup/, /buys the beer/];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});
