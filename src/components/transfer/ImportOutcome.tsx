import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { EmptyState, type IconName, Screen } from "@/ui";

interface ImportOutcomeProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the footer. */
  children: ReactNode;
}

/** The last state of the Import screen. It is announced, because no navigation precedes it. */
export function ImportOutcome({ icon, title, message, children }: ImportOutcomeProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return (
    <Screen footer={children}>
      <EmptyState icon={icon} title={title} message={message} />
    </Screen>
  );
}
