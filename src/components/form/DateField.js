import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { useAdapters } from "../../adapters/AdapterContext";
import { formatLocal } from "../../utils/dateFormats";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";

const MODES = {
  date: { icon: Calendar, formatValue: (date) => formatLocal(date, "dateWithYear") },
  time: { icon: Clock, formatValue: (time) => formatLocal(`2000-01-01T${time}`, "time") },
};

/**
 * Holds a `yyyy-MM-dd` date, or an `HH:mm` time with `mode="time"`.
 * While the field is empty, the picker opens at `initialValue`.
 */
export default function DateField({
  control,
  name,
  rules,
  label,
  hint,
  mode = "date",
  initialValue,
  disabled,
  style,
  ...pickerProps
}) {
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue } = MODES[mode];

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <FieldFrame
      focusRef={field.ref}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <PickerButton
        icon={icon}
        label={label}
        text={field.value && formatValue(field.value)}
        placeholder="Choose"
        hasError={fieldState.invalid}
        disabled={disabled}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={field.value || initialValue}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}
