import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useImageSharing } from "@/hooks/round/useImageSharing";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import type { Round } from "@/lib/schema/round";
import type { ScoreSheet } from "@/lib/scoring/scoreSheet";
import { getImageFileName } from "@/lib/table-image/imageFileName";
import { computePixelSize, type PixelSize } from "@/lib/table-image/imageSize";
import type { SheetPage } from "@/lib/table-image/sheetPages";
import { computeImageLayout } from "./imageLayout";
import { TableImage } from "./TableImage";

export interface ImageRequest {
  round: Round;
  sheet: ScoreSheet;
  page: SheetPage;
}

interface TableImageExportProps {
  request: ImageRequest;
  /** Called after the share sheet or a failure. */
  onSettled: () => void;
}

/** Lays a page out off screen, then captures and shares it. */
export function TableImageExport({ request, onSettled }: TableImageExportProps) {
  const { t } = useTranslation();
  const { round, sheet, page } = request;
  const { players } = useRoundPlayers(round);
  const shareView = useImageSharing();
  const viewRef = useRef<View>(null);
  const hasStarted = useRef(false);
  const layout = computeImageLayout(t, sheet, page, players);
  const pixelSize = computePixelSize(layout);

  function startCapture() {
    if (hasStarted.current) return;
    hasStarted.current = true;
    const fileName = getImageFileName(round, page);
    // `onLayout` can fire before the native views are mounted.
    requestAnimationFrame(() => shareView(viewRef, { fileName, ...pixelSize }).finally(onSettled));
  }

  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={viewRef}
        testID="table-image"
        collapsable={false}
        onLayout={startCapture}
        style={styles.image(pixelSize)}
      >
        <TableImage round={round} page={page} layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", top: 0, left: -10_000, pointerEvents: "none" },
  // One device pixel per image pixel keeps the native bitmaps equally small at every density.
  image: ({ pixelWidth, pixelHeight }: PixelSize) => ({
    width: pixelWidth / PixelRatio.get(),
    height: pixelHeight / PixelRatio.get(),
  }),
});
