import type { Size } from "@/hooks/useLayoutSize";
import { formatScore } from "@/i18n/formatScore";
import { Pulse, Text } from "@/ui";
import { fitFontSize } from "./tileLayout";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface TileTotalProps {
  tile: TileModel;
  name: string;
  /** The space that the tile's other content leaves. */
  box: Size;
  maxFontSize?: number;
}

const LIMIT_BAR_HEIGHT = 10;

export function TileTotal({ tile, name, box, maxFontSize = 56 }: TileTotalProps) {
  const text = formatScore(tile.total);
  const height = box.height - (tile.limitFraction === null ? 0 : LIMIT_BAR_HEIGHT);
  return (
    <Pulse value={tile.total}>
      <Text
        testID={`total-${name}`}
        size={fitFontSize(text, { ...box, height }, maxFontSize)}
        weight="bold"
        color={TILE_COLORS[tile.state].text}
        isNumeric
        allowFontScaling={false}
      >
        {text}
      </Text>
    </Pulse>
  );
}
