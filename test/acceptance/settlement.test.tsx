import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { openFirstRound, pressControl, renderRound } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

/** Classic counting: A wins Hearts for 100, and C loses Hearts for −100. */
function buildPlayedRound(overrides = {}) {
  return recordGames(
    buildRound({ method: "classic", ...overrides }),
    buildNormalInput("A", "hearts", { matadors: 9 }),
    buildNormalInput("C", "hearts", { matadors: 4, won: false }),
  );
}

async function renderSettlement(round, options = {}) {
  const app = await renderRound(round, options);
  await pressControl(/^(Settlement|Abrechnung)$/);
  return app;
}

/** Returns the text of each player's amount, from the first rank down. */
function getAmounts() {
  return screen.getAllByTestId("money-amount").map(({ props }) => props.children);
}

it("check 11: totals of 100, 0 and −100 at 1 cent settle at +1.00, 0.00 and −1.00", async () => {
  await renderSettlement(buildPlayedRound());
  expect(getAmounts()).toEqual(["+€1.00", "€0.00", "−€1.00"]);
  expect(screen.getByLabelText("A, 100 points, +100, receives €1.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("C pays A €1.00")).toBeOnTheScreen();
});

it("writes the amounts in the German number format", async () => {
  await renderSettlement(buildPlayedRound(), { languageTags: ["de-DE"] });
  expect(getAmounts()).toEqual(["+1,00\u00A0€", "0,00\u00A0€", "−1,00\u00A0€"]);
  expect(screen.getByText("1,00 €")).toBeOnTheScreen();
});

it("uses the round's own rate and currency, not the defaults", async () => {
  const settings = { defaultRateCents: 1, currency: "€" };
  await renderSettlement(buildPlayedRound({ rateCents: 5, currency: "$" }), { settings });
  expect(getAmounts()).toEqual(["+$5.00", "$0.00", "−$5.00"]);
});

it("opens on a round with no games", async () => {
  await renderSettlement(buildRound());
  expect(getAmounts()).toEqual(["€0.00", "€0.00", "€0.00"]);
  expect(screen.getByText("No games yet, so nobody owes anything.")).toBeOnTheScreen();
});

it("offers to set a rate if the rate is 0", async () => {
  await renderSettlement(buildPlayedRound({ rateCents: 0 }));
  expect(screen.getByText("This round is not played for money.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Set a rate" })).toBeOnTheScreen();
});

it("says that nobody pays if all are level", async () => {
  const wins = ["A", "B", "C"].map((name) => buildNormalInput(name, "clubs"));
  await renderSettlement(recordGames(buildRound(), ...wins));
  expect(screen.getByText("All level. Nobody owes anything.")).toBeOnTheScreen();
});

it("settles in the selected mode, also after a restart", async () => {
  const app = await renderSettlement(buildPlayedRound());
  await pressControl("Pairwise");
  await app.restart();
  await openFirstRound();
  await pressControl("Settlement");
  expect(screen.getByRole("radio", { name: "Pairwise" })).toBeChecked();
  expect(getAmounts()).toEqual(["+€3.00", "€0.00", "−€3.00"]);
});

it("shares the settlement as text", async () => {
  const { services } = await renderSettlement(buildPlayedRound({ title: "Friday" }));
  await pressControl("Share");
  expect(services.sharing.shareText.mock.calls[0][0].split("\n")).toEqual([
    expect.stringMatching(/^Settlement · Friday · \d Jan 2027$/),
    "Classic · 2 games",
    "1 cent per point · Average",
    "",
    "A: 100 points · +€1.00",
    "B: 0 points · €0.00",
    "C: −100 points · −€1.00",
    "",
    "C pays A €1.00",
  ]);
});

it("reports a share sheet that fails to open", async () => {
  const { services } = await renderSettlement(buildPlayedRound());
  services.sharing.shareText.mockRejectedValueOnce(new Error("Injected share failure"));
  await pressControl("Share");
  expect(screen.getByText(/share sheet could not be opened/)).toBeOnTheScreen();
});

it("finishes and reopens the round", async () => {
  const { services } = await renderSettlement(buildPlayedRound());
  const getStatus = async () => (await services.store.loadRound("round-1")).value.status;
  await pressControl("Finish round");
  expect(await getStatus()).toBe("finished");
  await pressControl("Reopen round");
  expect(await getStatus()).toBe("open");
});

it("says why a round at its Bierlachs limit cannot be reopened", async () => {
  const round = buildRound({ method: "bierlachs", bierlachsLimit: 301 });
  const lostGrand = buildNormalInput("A", "grand", { matadors: 4, contra: true, won: false });
  await renderSettlement(recordGames(round, lostGrand));
  expect(screen.getByText(/^The Bierlachs 301 limit is reached/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reopen round" })).toBeNull();
});
