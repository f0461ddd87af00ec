import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native-unistyles";
import { useEntryCommands } from "@/contexts/EntryContext";
import { useOpenRound } from "@/contexts/RoundContext";
import { useDoubleTapLock } from "@/hooks/round/useDoubleTapLock";
import { useGameRemoval } from "@/hooks/round/useGameRemoval";
import { useGameSubmission } from "@/hooks/round/useGameSubmission";
import { usePlayAgain } from "@/hooks/round/usePlayAgain";
import { usePendingTask } from "@/hooks/usePendingTask";
import { useStableCallback } from "@/hooks/useStableCallback";
import { getNextDeal } from "@/lib/round/deals";
import { Row } from "@/ui";
import { useDealerSheet } from "../useDealerSheet";
import { ActionButton, type ActionName } from "./ActionButton";

export function ActionBar() {
  const navigation = useNavigation();
  const round = useOpenRound();
  const isLocked = useDoubleTapLock();
  const { openEntry } = useEntryCommands();
  const submitGame = useGameSubmission();
  const playAgain = usePlayAgain();
  const chooseDealer = useDealerSheet();
  const { removeLastGame } = useGameRemoval();
  const passTask = usePendingTask();
  const undoTask = usePendingTask();
  const deal = getNextDeal(round).unwrapOr(null);

  const handlers: Record<ActionName, () => void> = {
    passedIn: () =>
      deal && passTask.runTask(() => submitGame({ mode: "record" }, { kind: "passed" }, deal)),
    ramsch: () => openEntry({ mode: "record" }),
    setDealer: chooseDealer,
    undo: () => removeLastGame && undoTask.runTask(removeLastGame),
    settlement: () => navigation.navigate("Settlement"),
    playAgain,
  };
  const onPress = useStableCallback((name: ActionName) => {
    if (!isLocked) handlers[name]();
  });

  return (
    <Row role="toolbar" aria-disabled={isLocked} style={styles.bar}>
      {round.status === "finished" ? (
        <>
          <ActionButton name="settlement" isAccented onPress={onPress} />
          <ActionButton name="playAgain" onPress={onPress} />
        </>
      ) : (
        <>
          <ActionButton
            name="passedIn"
            isDisabled={!deal}
            isPending={passTask.isPending}
            onPress={onPress}
          />
          <ActionButton
            name="ramsch"
            isDisabled={!deal}
            isAccented={deal?.ramschRound}
            onPress={onPress}
          />
          <ActionButton name="setDealer" isDisabled={!deal} onPress={onPress} />
        </>
      )}
      <ActionButton
        name="undo"
        isDisabled={!removeLastGame}
        isPending={undoTask.isPending}
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "stretch" },
});
