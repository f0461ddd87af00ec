import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useNamedPlayer } from "@/hooks/players/useNamedPlayer";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePendingTask } from "@/hooks/usePendingTask";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatNameError } from "@/i18n/errorText";
import { findPlayerByName } from "@/lib/players/playerName";
import { addPlayer, getDefaultStartingScore } from "@/lib/round/seatActions";
import { showToast } from "@/ui";
import { useRoundAction } from "./useRoundAction";

interface LateJoinerValues {
  name: string;
  seatIndex: number;
  startingScoreText: string;
}

export function useLateJoinerForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const round = useOpenRound();
  const { players } = useRoundPlayers(round);
  const obtainPlayer = useNamedPlayer();
  const runAction = useRoundAction();
  const { isPending, runTask } = usePendingTask();
  const form = useForm<LateJoinerValues>({
    defaultValues: {
      name: "",
      seatIndex: round.seatOrder.length,
      startingScoreText: `${getDefaultStartingScore(round)}`,
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.dirtyFields.name === true);

  async function seatLateJoiner({ name, seatIndex, startingScoreText }: LateJoinerValues) {
    // A deleted player keeps their seat under a name that the saved players no longer have.
    const duplicate = findPlayerByName(players, name);
    if (duplicate) {
      const message = formatNameError(t, { code: "nameTaken", name: duplicate.name });
      return form.setError("name", { message });
    }
    const player = await obtainPlayer(name, round.seatOrder);
    if (player.isErr()) return form.setError("name", { message: player.error });
    const change = await runAction((latest) =>
      addPlayer(latest, player.value, seatIndex, Number(startingScoreText)),
    );
    if (!change) return;
    if (
      !change.hasWriteFailed &&
      change.current.settlementMode !== change.previous.settlementMode
    ) {
      showToast({ message: t("setup.lateJoiner.settlementNote") });
    }
    disableDiscardGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, isPending, submitForm: () => runTask(form.handleSubmit(seatLateJoiner)) };
}
