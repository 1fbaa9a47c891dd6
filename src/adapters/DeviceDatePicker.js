import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { clamp } from "date-fns/clamp";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../components/ui/Button";
import Sheet from "../components/ui/Sheet";
import { colors } from "../constants/theme";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
// No time zone changes its clocks on this date, so every time of day exists on it.
const TIME_REFERENCE_DATE = "2020-06-15";

function parseTime(time) {
  return parseISO(`${TIME_REFERENCE_DATE}T${time}`);
}

/** The native picker shows the nearest allowed date, but iOS does not report that as a change. */
function parseDate(date, { minimumDate, maximumDate }) {
  return clamp(parseISO(`${date}T12:00`), { start: minimumDate, end: maximumDate });
}

/**
 * The platform's date or time picker, mounted while it is open. Values are `yyyy-MM-dd` or `HH:mm`
 * strings, so that the phone's time zone never shifts them.
 */
export default function DeviceDatePicker({
  title,
  mode,
  value,
  minimumDate = "1900-01-01",
  maximumDate = "2099-12-31",
  startsWithYear = false,
  onSelect,
  onDismiss,
}) {
  const range = mode === "date" && {
    minimumDate: parseISO(`${minimumDate}T00:00`),
    maximumDate: parseISO(`${maximumDate}T23:59`),
  };
  const [draft, setDraft] = useState(() => (range ? parseDate(value, range) : parseTime(value)));
  const selectDate = (date) => onSelect(lightFormat(date, VALUE_FORMATS[mode]));
  const pickerProps = { mode, value: draft, ...range };

  if (Platform.OS === "android") {
    return (
      <AndroidPickerDialog
        {...pickerProps}
        startOnYearSelection={startsWithYear}
        onValueChange={(event, date) => selectDate(date)}
        onDismiss={onDismiss}
        onError={onDismiss}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display={mode === "date" && !startsWithYear ? "inline" : "spinner"}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(event, date) => setDraft(date)}
      />
      <Button label="Done" onPress={() => selectDate(draft)} />
    </Sheet>
  );
}

/** Opens the dialog once. The library's component reopens it whenever a callback prop changes. */
function AndroidPickerDialog(props) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(props));
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
