import { type ReactNode, useDeferredValue } from "react";
import { useEntryState } from "@/contexts/EntryContext";
import { RoundContext } from "@/contexts/RoundContext";
import { GameEntryScreen } from "@/screens/round/GameEntryScreen";
import { Overlay } from "@/ui";

interface GameEntryOverlayProps {
  children: ReactNode;
}

/**
 * Shows Game entry over the round's screens. It opens once per game, and a stack route would mount
 * and unmount the whole form each time, which took most of the time from tap to screen.
 */
export function GameEntryOverlay({ children }: GameEntryOverlayProps) {
  const state = useEntryState();
  const isOpen = state?.isOpen ?? false;
  // The hidden form mounts in the background, after the round's first frame.
  const isPreloaded = useDeferredValue(true, false);
  const content = state && (isOpen || isPreloaded) && (
    <RoundContext value={state.session.round}>
      <GameEntryScreen session={state.session} form={state.form} />
    </RoundContext>
  );
  return (
    <Overlay isVisible={isOpen} content={content}>
      {children}
    </Overlay>
  );
}
