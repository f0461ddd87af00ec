import { buildPlayer, buildRound } from "@test/builders";
import { resolveRoundPlayers } from "../roundPlayers";

describe("resolveRoundPlayers", () => {
  it("uses a saved player's current name and photo", () => {
    const saved = buildPlayer("B", { name: "Ben", photoUri: "photos/b.jpg" });
    const [, player] = resolveRoundPlayers(buildRound(), [saved]);
    expect(player).toMatchObject({ id: "B", name: "Ben", photoUri: "photos/b.jpg" });
  });

  it("uses the name snapshot of a deleted player", () => {
    const [player] = resolveRoundPlayers(buildRound(), []);
    expect(player).toMatchObject({ id: "A", name: "A", photoUri: null });
  });

  it("replaces a colour that an earlier seat has", () => {
    const saved = ["A", "B", "C"].map((name) => buildPlayer(name, { colorIndex: 3 }));
    const players = resolveRoundPlayers(buildRound(), saved);
    expect(players.map(({ colorIndex }) => colorIndex)).toEqual([3, 4, 5]);
  });
});
