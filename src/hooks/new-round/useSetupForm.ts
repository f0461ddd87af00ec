import { useForm } from "react-hook-form";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useFormatters } from "@/hooks/useFormatters";
import { NO_HOUSE_RULES } from "@/lib/round/roundActions";
import type { RoundTemplate } from "@/lib/round/roundTemplate";

export interface SetupValues extends Omit<RoundTemplate, "rateCents" | "rateDivisor" | "dealerId"> {
  /** Null until the scorekeeper chooses. */
  dealerId: string | null;
  rateText: string;
  /** The text in the name field, before it becomes a seated player. */
  typedName: string;
  /** The `getNameKey` of each submitted name whose player is still being written. */
  pendingNameKeys: string[];
}

/** Without a choice, the last seat deals first, so that the first seat plays front. */
export function getFirstDealerId({
  seatOrder,
  dealerId,
}: Pick<SetupValues, "seatOrder" | "dealerId">) {
  return seatOrder.find((id) => id === dealerId) ?? seatOrder.at(-1);
}

/** Creates the New round form from the settings, or from an earlier round's `template`. */
export function useSetupForm(template: RoundTemplate | undefined) {
  const { settings } = useSavedSettings();
  const { players } = useSavedPlayers();
  const { formatDecimal } = useFormatters();
  const { rateCents, rateDivisor, ...values } = template ?? {
    title: "",
    method: settings.defaultMethod,
    bierlachsLimit: null,
    rateCents: settings.defaultRateCents,
    rateDivisor: settings.defaultRateDivisor,
    currency: settings.currency,
    settlementMode: "average" as const,
    seatOrder: [],
    dealerId: null,
    houseRules: NO_HOUSE_RULES,
  };
  return useForm<SetupValues>({
    defaultValues: {
      ...values,
      seatOrder: values.seatOrder.filter((id) => players.some((player) => player.id === id)),
      bierlachsLimit: values.bierlachsLimit ?? 501,
      rateText: formatDecimal(rateCents / rateDivisor),
      typedName: "",
      pendingNameKeys: [],
    },
  });
}
