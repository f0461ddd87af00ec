import { ListRow, Toggle } from "@/ui";

interface RuleToggleRowProps {
  title: string;
  description: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function RuleToggleRow({ title, description, ...toggleProps }: RuleToggleRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={description}
      trailing={<Toggle label={title} {...toggleProps} />}
    />
  );
}
