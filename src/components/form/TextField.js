import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import Input from "./Input";

export default function TextField({ control, name, rules, label, hint, style, ...inputProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
