import { LEVELS, NO_MODIFIERS, toggleModifier } from "../modifiers";

function listEnabled(modifiers) {
  return [...LEVELS, "contra", "re"].filter((modifier) => modifiers[modifier]);
}

const ALL_LEVELS = toggleModifier(NO_MODIFIERS, "ouvert");

describe("toggleModifier", () => {
  it.each([
    ["hand", ["hand"]],
    ["schneider", ["schneider"]],
    ["schwarz", ["schneider", "schwarz"]],
    ["schneiderAnnounced", ["hand", "schneider", "schneiderAnnounced"]],
    [
      "schwarzAnnounced",
      ["hand", "schneider", "schneiderAnnounced", "schwarz", "schwarzAnnounced"],
    ],
    [
      "ouvert",
      ["hand", "schneider", "schneiderAnnounced", "schwarz", "schwarzAnnounced", "ouvert"],
    ],
    ["contra", ["contra"]],
    ["re", ["contra", "re"]],
  ])("enables what %s implies", (modifier, expected) => {
    expect(listEnabled(toggleModifier(NO_MODIFIERS, modifier))).toEqual(expected);
  });

  it.each([
    ["hand", ["schneider", "schwarz"]],
    ["schneider", ["hand"]],
    ["schneiderAnnounced", ["hand", "schneider", "schwarz"]],
    ["schwarz", ["hand", "schneider", "schneiderAnnounced"]],
    ["schwarzAnnounced", ["hand", "schneider", "schneiderAnnounced", "schwarz"]],
    ["ouvert", ["hand", "schneider", "schneiderAnnounced", "schwarz", "schwarzAnnounced"]],
  ])("disables what implies %s", (level, expected) => {
    expect(listEnabled(toggleModifier(ALL_LEVELS, level))).toEqual(expected);
  });

  it("disables Re together with Contra", () => {
    expect(toggleModifier(toggleModifier(NO_MODIFIERS, "re"), "contra")).toEqual(NO_MODIFIERS);
  });
});
