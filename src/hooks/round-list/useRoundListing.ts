import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useStoreQuery } from "@/hooks/useStoreQuery";

/** Reads the rounds index, and reads it again whenever the screen regains focus. */
export function useRoundListing() {
  const { store } = useServices();
  const navigation = useNavigation();
  const query = useStoreQuery(useCallback(() => store.listRounds(), [store]));
  useEffect(() => navigation.addListener("focus", query.reload), [navigation, query.reload]);
  return query;
}
