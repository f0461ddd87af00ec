import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { EmptyState, Screen } from "@/ui";

interface ImportOutcomeProps {
  isSuccess: boolean;
  title: string;
  message: string;
  /** Buttons for the footer. */
  children: ReactNode;
}

/** The last state of the Import screen. It is announced, because no navigation precedes it. */
export function ImportOutcome({ isSuccess, title, message, children }: ImportOutcomeProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return (
    <Screen footer={children}>
      <EmptyState
        icon={isSuccess ? "checkmark" : "alert-circle-outline"}
        iconColor={isSuccess ? "positive" : "negative"}
        title={title}
        message={message}
      />
    </Screen>
  );
}
