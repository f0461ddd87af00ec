import { useNavigation } from "@react-navigation/native";
import { FlatList } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnreadableValueCard } from "@/components/storage/UnreadableValueCard";
import { useRoundDeletion } from "@/hooks/round-list/useRoundDeletion";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { RoundListing } from "@/services/store/types";
import { RoundCard } from "./RoundCard";

interface RoundCardListProps {
  listing: RoundListing;
  onChange: () => void;
}

export function RoundCardList({ listing, onChange }: RoundCardListProps) {
  const navigation = useNavigation();
  const deleteRound = useStableCallback(useRoundDeletion(onChange));
  const openRound = useStableCallback(({ id }: RoundSummary) =>
    navigation.navigate("Round", { roundId: id }),
  );
  return (
    <FlatList<string | RoundSummary>
      data={[...listing.unreadableKeys, ...listing.summaries]}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={styles.content}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <UnreadableValueCard storageKey={item} onQuarantined={onChange} />
        ) : (
          <RoundCard summary={item} onOpen={openRound} onDelete={deleteRound} />
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    gap: theme.space(3),
    paddingHorizontal: theme.space(4),
    paddingVertical: theme.space(2),
  },
}));
