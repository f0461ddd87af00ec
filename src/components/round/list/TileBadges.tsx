import { useTranslation } from "react-i18next";
import { Badge } from "@/ui";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface TileBadgesProps {
  tile: TileModel;
  /** Without room for two badges, a dealer in the back seat shows only that they deal. */
  fitsTwo?: boolean;
}

export function TileBadges({ tile, fitsTwo = false }: TileBadgesProps) {
  const { t } = useTranslation();
  const { overlay, secondary } = TILE_COLORS[tile.state];
  const position = tile.state === "inactive" ? tile.state : tile.seat;
  return (
    <>
      {position && (fitsTwo || !tile.isDealer) && (
        <Badge label={t(`skat.seats.${position}`)} fill={overlay} color={secondary} />
      )}
      {tile.isDealer && <Badge label={t("skat.seats.dealer")} />}
    </>
  );
}
