import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Row, Text } from "@/ui";

interface BannerLineProps {
  label: string;
  children: ReactNode;
}

export function BannerLine({ label, children }: BannerLineProps) {
  return (
    <Row accessible gap={1.5}>
      <Text size="caption" color="onRoundSecondary" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, minWidth: 38, alignSelf: "flex-start", paddingTop: 3 },
});
