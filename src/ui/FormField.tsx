import { type FieldValues, type UseControllerProps, useController } from "react-hook-form";
import { FieldError } from "./FieldError";
import { Section } from "./Section";
import { TextInput, type TextInputProps } from "./TextInput";

type FormFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  "name" | "control" | "rules"
> &
  TextInputProps & { note?: string };

/** A labelled text input that is bound to a react-hook-form field and shows its error. */
export function FormField<Values extends FieldValues>({
  name,
  control,
  rules,
  note,
  ...inputProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ name, control, rules });
  return (
    <Section title={inputProps.label} note={note}>
      <TextInput
        {...inputProps}
        ref={field.ref}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
