import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";
import { HeaderBackButton } from "@/components/shared/HeaderBackButton";

type HeaderTone = "plain" | "round";

const HEADER_COLORS = {
  plain: { background: "background", content: "text" },
  round: { background: "roundBackground", content: "onRound" },
} as const;

interface StackOptions {
  screenOptions: NativeStackNavigationOptions;
  /**
   * For a form that covers the screen and closes with a cross. It is a stack card, not an iOS
   * modal, which would hide the root toast and could not present the root option sheet.
   */
  formOptions: NativeStackNavigationOptions;
}

export function useStackOptions(tone: HeaderTone): StackOptions {
  const { theme } = useUnistyles();
  const isMotionReduced = useReducedMotion();
  const { background, content } = HEADER_COLORS[tone];
  return {
    screenOptions: {
      animation: isMotionReduced ? "none" : "default",
      contentStyle: { backgroundColor: theme.colors[background] },
      headerStyle: { backgroundColor: theme.colors[background] },
      headerShadowVisible: false,
      headerBackVisible: false,
      headerTitleAlign: "center",
      headerTintColor: theme.colors[content],
      headerTitleStyle: { fontFamily: theme.fonts.semibold, fontSize: 17 },
      headerLeft: () => <HeaderBackButton kind="back" color={content} />,
    },
    formOptions: {
      animation: isMotionReduced ? "none" : "fade_from_bottom",
      animationDuration: 150,
      headerLeft: () => <HeaderBackButton kind="close" color={content} />,
    },
  };
}
