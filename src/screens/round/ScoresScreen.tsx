import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EntryHint } from "@/components/round/EntryHint";
import { ActionBar } from "@/components/round/list/ActionBar";
import { ACTION_BUTTON_HEIGHT } from "@/components/round/list/ActionButton";
import { RoundFrame } from "@/components/round/RoundFrame";
import { SaveBar } from "@/components/round/SaveBar";
import { SCORE_TABS, ScoresView, type ScoreTab } from "@/components/round/ScoresView";
import { ExportImageButton } from "@/components/round/table-image/ExportImageButton";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { hideToast, SegmentedControl } from "@/ui";

export function ScoresScreen({ navigation }: RoundScreenProps<"Scores">) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ScoreTab>("list");

  // A toast that offers a restore would cover the footer of the next screen.
  useEffect(() => navigation.addListener("blur", hideToast), [navigation]);

  // List and Table have footers of one height, so that switching needs no second layout pass.
  const footer = (
    <>
      {tab !== "games" && <EntryHint tab={tab} />}
      <SaveBar />
      {tab === "list" && <ActionBar />}
      {tab === "table" && (
        <View style={styles.exportButton}>
          <ExportImageButton />
        </View>
      )}
    </>
  );

  return (
    <RoundFrame background="roundBackground" footer={footer}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={SCORE_TABS.map((value) => ({ value, label: t(`round.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      <ScoresView tab={tab} />
    </RoundFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  exportButton: { minHeight: ACTION_BUTTON_HEIGHT, justifyContent: "flex-end" },
  tabs: { paddingHorizontal: theme.space(4) },
}));
