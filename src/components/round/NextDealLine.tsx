import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatRoundError } from "@/i18n/errorText";
import type { GetPlayerName } from "@/i18n/roundText";
import { getNextDeal } from "@/lib/round/deals";
import type { Round } from "@/lib/schema/round";
import { Text } from "@/ui";
import { BannerLine } from "./BannerLine";

/** "Mittelhand" and "Hinterhand" need more than a quarter of a small phone's width. */
const SEAT_WIDTH_SHARES = { dealer: 0.9, front: 0.94, middle: 1.08, back: 1.08 };

interface NextDealLineProps {
  round: Round;
  getName: GetPlayerName;
}

export function NextDealLine({ round, getName }: NextDealLineProps) {
  const { t } = useTranslation();
  const deal = getNextDeal(round);

  if (deal.isErr()) {
    return (
      <BannerLine label={t("round.banner.next")}>
        <Text weight="semibold" color="accent" maxFontSizeMultiplier={1.2} style={styles.reason}>
          {formatRoundError(t, deal.error, getName)}
        </Text>
      </BannerLine>
    );
  }

  const [front, middle, back] = deal.value.seatIds;
  const playerIds = { dealer: deal.value.dealerId, front, middle, back };
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };
  return (
    <BannerLine label={t("round.banner.next")}>
      {(["dealer", "front", "middle", "back"] as const).map((seat) => (
        <View key={seat} testID={`next-${seat}`} style={styles.seat(SEAT_WIDTH_SHARES[seat])}>
          <Text weight="semibold" color={seat === "dealer" ? "accent" : "onRound"} {...lineProps}>
            {getName(playerIds[seat])}
          </Text>
          <Text size="caption" color="onRoundSecondary" {...lineProps} allowFontScaling={false}>
            {t(`skat.seats.${seat}`)}
          </Text>
        </View>
      ))}
    </BannerLine>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
  seat: (flex: number) => ({ flex }),
});
