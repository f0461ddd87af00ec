import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { QueueEntry } from "@/lib/schema/round";
import { mergeQueueEntries } from "@/lib/scoring/specialRounds";
import { Badge, Text } from "@/ui";
import { BannerLine } from "./BannerLine";

interface QueueLineProps {
  queue: QueueEntry[];
}

export function QueueLine({ queue }: QueueLineProps) {
  const { t } = useTranslation();
  const [current, ...following] = mergeQueueEntries(queue);
  if (!current) return null;
  const followingRounds = following.map(({ kind, remainingDealCount }) =>
    t(`round.banner.queued.${kind}`, { dealCount: remainingDealCount }),
  );
  return (
    <BannerLine label="">
      <Badge
        label={t(`round.banner.remaining.${current.kind}`, {
          dealCount: current.remainingDealCount,
        })}
      />
      {following.length > 0 && (
        <Text
          size="caption"
          color="onRoundSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.following}
        >
          {t("round.banner.following", { rounds: followingRounds.join(", ") })}
        </Text>
      )}
    </BannerLine>
  );
}

const styles = StyleSheet.create({
  following: { flex: 1 },
});
