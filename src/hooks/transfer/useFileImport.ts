import { useNavigation } from "@react-navigation/native";
import { ResultAsync } from "neverthrow";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { usePendingTask } from "@/hooks/usePendingTask";
import { showToast } from "@/ui";
import { readImportSource } from "./importTasks";

/** Returns a function that opens the file picker and then the Import screen. */
export function useFileImport(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { runTask } = usePendingTask();

  async function pickAndOpenFile() {
    const file = await ResultAsync.fromPromise(files.pickFile(), () =>
      t("transfer.import.pickerFailed"),
    );
    if (file.isErr()) showToast({ message: file.error, icon: "warning-outline" });
    else if (file.value) navigation.navigate("Import", await readImportSource(file.value));
  }

  return () => runTask(pickAndOpenFile);
}
