import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { cancelSpecialRound, queueSpecialRound } from "@/lib/round/roundActions";
import type { SheetOption } from "@/ui";
import { useRoundAction } from "./useRoundAction";

/** Returns the actions that queue a Bock or Ramsch round by hand, and cancel each queued one. */
export function useQueueOptions(): (SheetOption & { key: string })[] {
  const { t } = useTranslation();
  const { ids } = useServices();
  const { queue, status } = useOpenRound();
  const runAction = useRoundAction();
  if (status === "finished") return [];

  return [
    ...(["bock", "ramsch"] as const).map((kind) => ({
      key: kind,
      label: t(`round.menu.queue.${kind}`),
      icon: kind === "bock" ? ("flash-outline" as const) : ("layers-outline" as const),
      onSelect: () => runAction((round) => queueSpecialRound(round, ids.createId(), kind)),
    })),
    ...queue.map(({ id, kind, remainingDealCount }) => ({
      key: id,
      label: t(`round.menu.cancelQueued.${kind}`),
      description: t("round.menu.remainingDeals", { count: remainingDealCount }),
      icon: "close-circle-outline" as const,
      onSelect: () => runAction((round) => cancelSpecialRound(round, id)),
    })),
  ];
}
