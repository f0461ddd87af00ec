import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Modal, Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Divider } from "./Divider";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { OptionGrid } from "./OptionGrid";
import { OptionRow } from "./OptionRow";
import { Row } from "./Row";
import { SlideIn } from "./SlideIn";
import { Text } from "./Text";

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defined for the options of a single choice, undefined for actions. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface SheetContent {
  title: string;
  message?: string;
  options: SheetOption[];
  isGrid?: boolean;
}

interface OptionSheetProps {
  content: SheetContent;
  isVisible: boolean;
  /** Receives no option if the sheet is cancelled. */
  onClose: (option?: SheetOption) => void;
  onDismiss: () => void;
}

export function OptionSheet({ content, isVisible, onClose, onDismiss }: OptionSheetProps) {
  const { t } = useTranslation();
  // A closing animation would delay the selection, and let taps overtake it.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={isVisible}
      onRequestClose={() => onClose()}
      onDismiss={onDismiss}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        <SlideIn>
          <View testID="option-sheet" style={styles.sheet}>
            <Row style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" size="headline" weight="semibold">
                  {content.title}
                </Text>
                {content.message && (
                  <Text size="footnote" color="textSecondary">
                    {content.message}
                  </Text>
                )}
              </View>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t("common.cancel")}
                onPress={() => onClose()}
              />
            </Row>
            {content.isGrid ? (
              <OptionGrid options={content.options} onPress={onClose} />
            ) : (
              <FlatList
                data={content.options}
                initialNumToRender={14}
                ItemSeparatorComponent={Divider}
                renderItem={({ item }) => <OptionRow option={item} onPress={() => onClose(item)} />}
              />
            )}
          </View>
        </SlideIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  backdrop: { flex: 1, minHeight: runtime.insets.top + theme.space(12) },
  sheet: {
    flexShrink: 1,
    paddingBottom: runtime.insets.bottom + theme.space(2),
    borderTopLeftRadius: theme.space(6),
    borderTopRightRadius: theme.space(6),
    backgroundColor: theme.colors.surface,
  },
  header: {
    paddingLeft: theme.space(5),
    paddingRight: theme.space(2),
    paddingTop: theme.space(3),
    paddingBottom: theme.space(1),
  },
  titles: { flex: 1, gap: 2 },
}));
