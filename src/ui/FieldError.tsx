import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap={1.5} style={styles.row}>
      <Icon name="alert-circle" size={16} color="negative" />
      <Text size="footnote" color="negative" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space(1) },
  message: { flex: 1 },
}));
