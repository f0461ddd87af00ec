import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { OptionSheet, type SheetContent, type SheetOption } from "./OptionSheet";

type ShowOptionSheet = (content: SheetContent) => void;

const OptionSheetContext = createContext<ShowOptionSheet | null>(null);

interface OptionSheetProviderProps {
  children: ReactNode;
}

/**
 * Hosts the app's one option sheet. The selected option runs after the sheet is dismissed, because
 * iOS cannot present a dialog, a picker or a share sheet over a modal that is closing.
 */
export function OptionSheetProvider({ children }: OptionSheetProviderProps) {
  const [content, setContent] = useState<SheetContent | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const selectedOption = useRef<SheetOption | undefined>(undefined);

  const runSelectedOption = useCallback(() => {
    const option = selectedOption.current;
    selectedOption.current = undefined;
    option?.onSelect();
  }, []);

  const showOptionSheet = useCallback<ShowOptionSheet>(
    (nextContent) => {
      // Reopening a sheet that is still closing cancels its `onDismiss`.
      runSelectedOption();
      Keyboard.dismiss();
      setContent(nextContent);
      setIsVisible(true);
    },
    [runSelectedOption],
  );

  function closeSheet(option?: SheetOption) {
    if (!isVisible) return;
    selectedOption.current = option;
    setIsVisible(false);
    // Android's `Modal` never calls `onDismiss`.
    if (Platform.OS === "android") runSelectedOption();
  }

  return (
    <OptionSheetContext value={showOptionSheet}>
      {children}
      {content && (
        <OptionSheet
          content={content}
          isVisible={isVisible}
          onClose={closeSheet}
          onDismiss={runSelectedOption}
        />
      )}
    </OptionSheetContext>
  );
}

export function useOptionSheet(): ShowOptionSheet {
  const showOptionSheet = useContext(OptionSheetContext);
  if (!showOptionSheet) throw new Error("useOptionSheet requires an OptionSheetProvider ancestor");
  return showOptionSheet;
}
