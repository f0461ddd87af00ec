import { memo } from "react";
import { formatScore } from "@/i18n/formatScore";
import type { ColorName } from "@/theme/themes";
import { Pulse, Text } from "@/ui";

interface TileTotalProps {
  total: number;
  color: ColorName;
  name: string;
  fontSize: number;
}

export const TileTotal = memo(function TileTotal({ total, color, name, fontSize }: TileTotalProps) {
  return (
    <Pulse value={total}>
      <Text
        testID={`total-${name}`}
        size={fontSize}
        weight="bold"
        color={color}
        isNumeric
        allowFontScaling={false}
      >
        {formatScore(total)}
      </Text>
    </Pulse>
  );
});
