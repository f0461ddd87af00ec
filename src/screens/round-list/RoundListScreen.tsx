import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { JackFan } from "@/components/round-list/JackFan";
import { RoundCardList } from "@/components/round-list/RoundCardList";
import { StoreErrorState } from "@/components/storage/StoreErrorState";
import { useRoundListing } from "@/hooks/round-list/useRoundListing";
import { useFileImport } from "@/hooks/transfer/useFileImport";
import { Button, EmptyState, IconButton, LoadingState, TabScreen } from "@/ui";

export function RoundListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, reload } = useRoundListing();
  const importFile = useFileImport();
  const listing = result?.unwrapOr(null);
  const isEmpty = listing?.summaries.length === 0 && listing.unreadableKeys.length === 0;
  const newRoundButton = (
    <Button
      label={t("roundList.newRound")}
      icon="add"
      onPress={() => navigation.navigate("NewRound")}
    />
  );

  return (
    <TabScreen
      title={t("common.tabs.rounds")}
      action={
        <IconButton
          icon="download-outline"
          size={26}
          color="primary"
          label={t("roundList.import")}
          onPress={importFile}
        />
      }
      footer={listing && !isEmpty && newRoundButton}
    >
      {!result && <LoadingState />}
      {result?.isErr() && <StoreErrorState error={result.error} onRetry={reload} />}
      {listing && !isEmpty && <RoundCardList listing={listing} onChange={reload} />}
      {isEmpty && (
        <EmptyState
          illustration={<JackFan />}
          title={t("roundList.emptyTitle")}
          message={t("roundList.emptyMessage")}
        >
          {newRoundButton}
          <Button variant="plain" label={t("roundList.importFile")} onPress={importFile} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
