import { StackActions, useNavigation } from "@react-navigation/native";
import { useOpenRound } from "@/contexts/RoundContext";
import { getRoundTemplate } from "@/lib/round/roundTemplate";

/** Returns a function that replaces the open round with New round, filled in from it. */
export function usePlayAgain(): () => void {
  const navigation = useNavigation();
  const round = useOpenRound();
  return () =>
    navigation.dispatch(StackActions.replace("NewRound", { template: getRoundTemplate(round) }));
}
