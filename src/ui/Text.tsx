import { memo } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName, Theme } from "@/theme/themes";

export const MAX_FONT_SCALE = 1.5;

const FONT_SIZES = {
  caption: 12,
  footnote: 13,
  body: 15,
  headline: 17,
  title: 20,
  display: 26,
  largeTitle: 34,
};

type FontWeight = keyof Theme["fonts"];

interface TextProps extends NativeTextProps {
  /** A step of the type scale, or a size in points for figures that are fitted to a box. */
  size?: keyof typeof FONT_SIZES | number;
  weight?: FontWeight;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives all digits the same width. */
  isNumeric?: boolean;
}

export const Text = memo(function Text({
  size = "body",
  weight = "regular",
  color = "text",
  align,
  isNumeric = false,
  style,
  ...props
}: TextProps) {
  const fontSize = typeof size === "number" ? size : FONT_SIZES[size];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text(fontSize, weight, color, align), isNumeric && styles.numeric, style]}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  text: (fontSize: number, weight: FontWeight, color: ColorName, align: TextProps["align"]) => ({
    fontSize,
    lineHeight: Math.round(fontSize * (fontSize > 20 ? 1.2 : 1.3)),
    fontFamily: theme.fonts[weight],
    color: theme.colors[color],
    textAlign: align ?? "auto",
  }),
  numeric: { fontVariant: ["tabular-nums"] },
}));
