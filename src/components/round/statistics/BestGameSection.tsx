import { useTranslation } from "react-i18next";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { formatGameName } from "@/i18n/gameNotation";
import type { Game } from "@/lib/schema/game";
import { Card, ListRow, Section, Text } from "@/ui";

interface BestGameSectionProps {
  game: Game;
  /** Says who played it, or when. */
  subtitle: string;
}

export function BestGameSection({ game, subtitle }: BestGameSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("statistics.bestGame")}>
      <Card>
        <ListRow
          leading={<GameTypeIcon type={game.type} size={28} />}
          title={formatGameName(t, game)}
          subtitle={subtitle}
          trailing={
            <Text size="title" weight="bold" isNumeric>
              {game.value}
            </Text>
          }
        />
      </Card>
    </Section>
  );
}
