import { ImportProgress } from "@/components/transfer/ImportProgress";
import { ImportRejection } from "@/components/transfer/ImportRejection";
import { ImportResult } from "@/components/transfer/ImportResult";
import { ImportSummary } from "@/components/transfer/ImportSummary";
import { useImportFlow } from "@/hooks/transfer/useImportFlow";
import type { RootScreenProps } from "@/navigators/paramLists";

export function ImportScreen({ route }: RootScreenProps<"Import">) {
  const { fileName } = route.params;
  const { state, percentage, checkFile, confirmImport } = useImportFlow(route.params);
  switch (state.stage) {
    case "checking":
    case "writing":
      return <ImportProgress stage={state.stage} fileName={fileName} percentage={percentage} />;
    case "summary":
      return (
        <ImportSummary
          fileName={fileName}
          plan={state.plan}
          onConfirm={(resolutions) => confirmImport(state.plan, resolutions)}
        />
      );
    case "failed":
      return <ImportRejection failure={state.failure} onRetry={checkFile} />;
    case "done":
      return <ImportResult changes={state.changes} />;
  }
}
