import { useTranslation } from "react-i18next";
import { Badge } from "@/ui";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface TileBadgesProps {
  tile: TileModel;
}

export function TileBadges({ tile }: TileBadgesProps) {
  const { t } = useTranslation();
  const { overlay, secondary } = TILE_COLORS[tile.state];
  const position = tile.state === "inactive" ? tile.state : tile.seat;
  return (
    <>
      {position && <Badge label={t(`skat.seats.${position}`)} fill={overlay} color={secondary} />}
      {tile.isDealer && <Badge label={t("skat.seats.dealer")} />}
    </>
  );
}
