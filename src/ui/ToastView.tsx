import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { hideToast, type ToastContent } from "./toast";

interface ToastViewProps {
  content: ToastContent;
  /** The space to leave below the toast. */
  clearance: number;
}

export function ToastView({ content, clearance }: ToastViewProps) {
  const { t } = useTranslation();
  const { message, icon = "information-circle-outline", action } = content;
  return (
    <Row testID="toast" gap={0} style={styles.toast(clearance)}>
      {!action && <Icon name={icon} size={22} color="onInverseSurface" />}
      <Text
        size="footnote"
        color="onInverseSurface"
        maxFontSizeMultiplier={1.3}
        style={styles.message(!action)}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text
            size="footnote"
            weight="bold"
            color="inversePrimary"
            align="center"
            maxFontSizeMultiplier={1.15}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        size={18}
        color="onInverseSurface"
        label={t("common.dismiss")}
        onPress={hideToast}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: (clearance: number) => ({
    marginBottom: clearance,
    alignSelf: "stretch",
    minHeight: 52,
    marginHorizontal: theme.space(4),
    paddingLeft: theme.space(3.5),
    borderRadius: theme.radius.button,
    backgroundColor: theme.colors.inverseSurface,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  }),
  message: (hasIcon: boolean) => ({
    flex: 1,
    paddingLeft: theme.space(hasIcon ? 3 : 0),
    paddingVertical: theme.space(2.5),
  }),
  action: {
    minHeight: theme.minTouchSize,
    minWidth: theme.minTouchSize,
    maxWidth: "45%",
    justifyContent: "center",
    paddingLeft: theme.space(3),
  },
}));
