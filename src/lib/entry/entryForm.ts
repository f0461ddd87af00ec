import { getGameInput } from "../round/gameInput";
import type { DeclaredGameType, Game } from "../schema/game";
import { isOverbid, isTrumpGame, MAX_MATADORS } from "../scoring/gameValue";
import { NO_MODIFIERS, toggleModifier } from "../scoring/modifiers";
import type { Deal, Declaration, Modifier, NormalGameInput } from "../scoring/types";
import { createRamschDraft, EMPTY_RAMSCH_DRAFT, type RamschDraft } from "./ramschDraft";

export interface EntryForm {
  deal: Deal;
  kind: Game["kind"];
  declarerId: string | null;
  declaration: Declaration;
  tiedAtSixty: boolean;
  /** True after "Grand Hand instead" on the Ramsch form: the type and Hand are fixed. */
  replacesRamsch: boolean;
  ramsch: RamschDraft;
}

export type EntryAction =
  | { type: "selectGameType"; gameType: DeclaredGameType }
  | { type: "selectKind"; kind: "ramsch" | "passed" }
  | { type: "selectDeclarer"; playerId: string }
  | { type: "selectMatadors"; matadors: number; withMatadors: boolean }
  | { type: "toggleModifier"; modifier: Modifier }
  | { type: "selectBid"; bid: number | undefined }
  | { type: "toggleTiedAtSixty" }
  | { type: "toggleGrandHand" }
  | { type: "changeDeal"; deal: Deal }
  | { type: "changeRamsch"; changes: Partial<RamschDraft> };

/** The most frequent game. */
const DEFAULT_DECLARATION: Declaration = {
  type: "grand",
  matadors: 1,
  withMatadors: true,
  ...NO_MODIFIERS,
};

export function createEntryForm(deal: Deal, kind: Game["kind"], declarerId?: string): EntryForm {
  return {
    deal,
    kind,
    declarerId: declarerId ?? null,
    declaration: DEFAULT_DECLARATION,
    tiedAtSixty: false,
    replacesRamsch: false,
    ramsch: EMPTY_RAMSCH_DRAFT,
  };
}

export function createEditForm(game: Game, deal: Deal): EntryForm {
  const input = getGameInput(game);
  const form = createEntryForm(deal, input.kind);
  if (input.kind === "passed") return form;
  if (input.kind === "ramsch") return { ...form, ramsch: createRamschDraft(input, deal.seatIds) };
  const { kind, declarerId, won, tiedAtSixty = false, ...declaration } = input;
  if (isTrumpGame(declaration.type)) return { ...form, declarerId, declaration, tiedAtSixty };
  // A Null game stores no matadors, but the form needs them if the type changes.
  const { type, contra, re } = declaration;
  return { ...form, declarerId, declaration: { ...DEFAULT_DECLARATION, type, contra, re } };
}

/** Drops a bid that the changed game now reaches. */
function changeDeclaration(form: EntryForm, changes: Partial<Declaration>): EntryForm {
  const declaration = { ...form.declaration, ...changes };
  const bid = isOverbid(declaration) ? declaration.bid : undefined;
  return { ...form, kind: "normal", declaration: { ...declaration, bid } };
}

function selectGameType(form: EntryForm, type: DeclaredGameType): EntryForm {
  if (!isTrumpGame(type)) return changeDeclaration({ ...form, tiedAtSixty: false }, { type });
  const matadors = Math.min(form.declaration.matadors, MAX_MATADORS[type]);
  return changeDeclaration(form, { type, matadors });
}

function selectKind(form: EntryForm, kind: "ramsch" | "passed"): EntryForm {
  const declaration = form.replacesRamsch ? DEFAULT_DECLARATION : form.declaration;
  return { ...form, kind, declaration, replacesRamsch: false };
}

function toggleGrandHand(form: EntryForm): EntryForm {
  if (form.replacesRamsch) return selectKind(form, "ramsch");
  const declaration = { ...DEFAULT_DECLARATION, hand: true };
  return { ...form, kind: "normal", declaration, replacesRamsch: true };
}

function changeDeal(form: EntryForm, deal: Deal): EntryForm {
  const isSeated = form.declarerId !== null && deal.seatIds.includes(form.declarerId);
  return { ...form, deal, declarerId: isSeated ? form.declarerId : null };
}

export function reduceEntryForm(form: EntryForm, action: EntryAction): EntryForm {
  switch (action.type) {
    case "selectGameType":
      return selectGameType(form, action.gameType);
    case "selectKind":
      return selectKind(form, action.kind);
    case "selectDeclarer":
      return { ...form, kind: "normal", declarerId: action.playerId };
    case "selectMatadors":
      return changeDeclaration(form, {
        matadors: action.matadors,
        withMatadors: action.withMatadors,
      });
    case "toggleModifier":
      if (form.replacesRamsch && action.modifier === "hand") return form;
      return changeDeclaration(form, toggleModifier(form.declaration, action.modifier));
    case "selectBid":
      return changeDeclaration(form, { bid: action.bid });
    case "toggleTiedAtSixty":
      return { ...form, tiedAtSixty: !form.tiedAtSixty };
    case "toggleGrandHand":
      return toggleGrandHand(form);
    case "changeDeal":
      return changeDeal(form, action.deal);
    case "changeRamsch":
      return { ...form, ramsch: { ...form.ramsch, ...action.changes } };
  }
}

/** Returns null without a declarer, and for a win if the game is overbid or tied at 60. */
export function getNormalGameInput(form: EntryForm, won: boolean): NormalGameInput | null {
  const { declarerId, declaration, tiedAtSixty } = form;
  if (declarerId === null || (won && (tiedAtSixty || isOverbid(declaration)))) return null;
  return { kind: "normal", declarerId, ...declaration, won, tiedAtSixty };
}
