import type { ComponentProps } from "react";
import { Screen } from "@/ui";
import { StatusBanner } from "./StatusBanner";

/** The frame of every screen inside a round: a `Screen` that starts with the status banner. */
export function RoundFrame({ children, ...screenProps }: ComponentProps<typeof Screen>) {
  return (
    <Screen {...screenProps}>
      <StatusBanner />
      {children}
    </Screen>
  );
}
