import { type ReactNode, startTransition, useEffect } from "react";
import { useEntryCommands, useEntryState } from "@/contexts/EntryContext";
import { RoundContext, useOpenRound } from "@/contexts/RoundContext";
import { GameEntryScreen } from "@/screens/round/GameEntryScreen";
import { Overlay } from "@/ui";

/** Long enough for the transition into the round, or the change of a total, to end first. */
const PRELOAD_DELAY_MS = 450;

interface GameEntryOverlayProps {
  children: ReactNode;
}

/**
 * Shows Game entry over the round's screens. It opens once per game, and a stack route would mount
 * the whole form each time. Instead, the hidden form is prepared for the next game in the background.
 */
export function GameEntryOverlay({ children }: GameEntryOverlayProps) {
  const round = useOpenRound();
  const state = useEntryState();
  const { preloadEntry } = useEntryCommands();
  const isOpen = state?.isOpen ?? false;

  useEffect(() => {
    if (isOpen) return;
    const timeout = setTimeout(() => startTransition(() => preloadEntry(round)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isOpen, round, preloadEntry]);

  const content = state && (
    <RoundContext value={state.session.round}>
      <GameEntryScreen session={state.session} form={state.form} />
    </RoundContext>
  );

  // The covered screens show the new game only when they are revealed, so they delay no write.
  return (
    <Overlay isVisible={isOpen} content={content}>
      <RoundContext value={state?.isOpen ? state.session.round : round}>{children}</RoundContext>
    </Overlay>
  );
}
