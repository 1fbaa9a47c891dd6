import { useController } from "react-hook-form";
import normalizeDigits from "../../utils/normalizeDigits";
import FieldFrame from "./FieldFrame";
import Input from "./Input";

const NUMERIC_INPUT_MODES = ["numeric", "decimal"];

/** With a numeric `inputMode`, the value has ASCII digits whatever the keypad types. */
export default function TextField({ control, name, rules, label, hint, style, ...inputProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const isNumeric = NUMERIC_INPUT_MODES.includes(inputProps.inputMode);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={(text) => onChange(isNumeric ? normalizeDigits(text) : text)}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
