import { useNavigation } from "@react-navigation/native";
import { StatusBar, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HeaderBackButton } from "@/components/shared/HeaderBackButton";
import { StoreErrorState } from "@/components/storage/StoreErrorState";
import type { StoreError } from "@/services/store/types";
import { LoadingState, Screen } from "@/ui";

interface RoundPlaceholderProps {
  /** Undefined while the round is loading. */
  error: StoreError | undefined;
  onRetry: () => void;
}

/** Stands in for the round's screens until the round is read. */
export function RoundPlaceholder({ error, onRetry }: RoundPlaceholderProps) {
  const navigation = useNavigation();
  return (
    <Screen background={error ? "background" : "roundBackground"}>
      {!error && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <HeaderBackButton kind="back" color={error ? "text" : "onRound"} />
      </View>
      {error ? (
        <StoreErrorState error={error} onRetry={onRetry} onQuarantined={navigation.goBack} />
      ) : (
        <LoadingState color="onRoundSecondary" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  header: { paddingTop: runtime.insets.top + theme.space(2.5) },
}));
