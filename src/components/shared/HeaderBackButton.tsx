import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ColorName } from "@/theme/themes";
import { IconButton } from "@/ui";

interface HeaderBackButtonProps {
  kind: "back" | "close";
  color: ColorName;
}

/** The first screen of a nested stack has no native back button, so every header uses this one. */
export function HeaderBackButton({ kind, color }: HeaderBackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === "back" ? "chevron-back" : "close"}
      size={26}
      color={color}
      label={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
}
