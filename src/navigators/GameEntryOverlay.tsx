import { type ReactNode, startTransition, useEffect, useState } from "react";
import { useEntryState } from "@/contexts/EntryContext";
import { RoundContext } from "@/contexts/RoundContext";
import { GameEntryScreen } from "@/screens/round/GameEntryScreen";
import { Overlay } from "@/ui";

/** The hidden form mounts in the background, after the transition into the round has ended. */
const PRELOAD_DELAY_MS = 450;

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
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setIsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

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
