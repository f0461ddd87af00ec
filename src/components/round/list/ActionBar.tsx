import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useEntryCommands } from "@/contexts/EntryContext";
import { useOpenRound } from "@/contexts/RoundContext";
import { useDoubleTapLock } from "@/hooks/round/useDoubleTapLock";
import { useGameRemoval } from "@/hooks/round/useGameRemoval";
import { useGameSubmission } from "@/hooks/round/useGameSubmission";
import { usePlayAgain } from "@/hooks/round/usePlayAgain";
import { usePendingTask } from "@/hooks/usePendingTask";
import { getNextDeal } from "@/lib/round/deals";
import { Row } from "@/ui";
import { useSeatCommands } from "../useSeatCommands";
import { ActionButton } from "./ActionButton";

export function ActionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const round = useOpenRound();
  const { openEntry } = useEntryCommands();
  const isLocked = useDoubleTapLock();
  const submitGame = useGameSubmission();
  const playAgain = usePlayAgain();
  const { chooseDealer } = useSeatCommands();
  const { removeLastGame } = useGameRemoval();
  const passTask = usePendingTask();
  const undoTask = usePendingTask();
  const deal = getNextDeal(round).unwrapOr(null);

  return (
    <Row style={styles.bar}>
      {round.status === "finished" ? (
        <>
          <ActionButton
            label={t("round.menu.settlement")}
            icon="cash-outline"
            isAccented
            isLocked={isLocked}
            onPress={() => navigation.navigate("Settlement")}
          />
          <ActionButton
            label={t("round.menu.playAgain")}
            icon="repeat-outline"
            isLocked={isLocked}
            onPress={playAgain}
          />
        </>
      ) : (
        <>
          <ActionButton
            label={t("round.passedIn")}
            icon="play-skip-forward-outline"
            isUnavailable={!deal}
            isLocked={isLocked}
            isPending={passTask.isPending}
            onPress={() =>
              deal &&
              passTask.runTask(() => submitGame({ mode: "record" }, { kind: "passed" }, deal))
            }
          />
          <ActionButton
            label={t("skat.types.ramsch")}
            icon="layers-outline"
            isAccented={deal?.ramschRound}
            isUnavailable={!deal}
            isLocked={isLocked}
            onPress={() => openEntry({ mode: "record" })}
          />
          <ActionButton
            label={t("round.setDealer")}
            icon="swap-horizontal-outline"
            isUnavailable={!deal}
            isLocked={isLocked}
            onPress={chooseDealer}
          />
        </>
      )}
      <ActionButton
        label={t("round.undoLastGame")}
        icon="arrow-undo-outline"
        isUnavailable={!removeLastGame}
        isLocked={isLocked}
        isPending={undoTask.isPending}
        onPress={() => removeLastGame && undoTask.runTask(removeLastGame)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "stretch" },
});
