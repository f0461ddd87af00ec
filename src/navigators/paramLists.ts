import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ImportSource } from "@/lib/import-export/importSource";
import type { RoundTemplate } from "@/lib/round/roundTemplate";
import type { Round } from "@/lib/schema/round";

export type TabParamList = {
  Rounds: undefined;
  Players: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewRound: { template: RoundTemplate } | undefined;
  /** `unsavedRound` is a new round that has not been written yet. */
  Round: { roundId: string } | { unsavedRound: Round };
  /** Without `playerId`, the editor creates a player. */
  PlayerEditor: { playerId: string } | undefined;
  PlayerStatistics: { playerId: string };
  DefaultRate: undefined;
  Currency: undefined;
  Import: ImportSource;
  About: undefined;
};

export type NewRoundParamList = {
  Setup: undefined;
  SetupHouseRules: undefined;
};

export type RoundParamList = {
  Scores: undefined;
  Settlement: undefined;
  Statistics: undefined;
  HouseRules: undefined;
  RoundDetails: undefined;
  Seats: undefined;
  LateJoiner: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type RoundScreenProps<Name extends keyof RoundParamList> = NativeStackScreenProps<
  RoundParamList,
  Name
>;

type AllParamLists = RootParamList & NewRoundParamList & RoundParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParamLists {}
  }
}
