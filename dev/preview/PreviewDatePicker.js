import { useState } from "react";
import InputBox from "../../src/components/form/InputBox";
import Button from "../../src/components/ui/Button";
import Sheet from "../../src/components/ui/Sheet";
import { fonts } from "../../src/constants/theme";

const INPUT_STYLE = {
  flex: 1,
  height: 46,
  background: "none",
  border: 0,
  outline: 0,
  fontFamily: fonts.semiBold,
  fontSize: 16,
};

/** Stands in for DeviceDatePicker with the browser's date and time inputs. */
export default function PreviewDatePicker({ title, mode, value, onSelect, onDismiss, ...range }) {
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <InputBox>
        <input
          aria-label="Picker value"
          type={mode}
          value={draft}
          min={range.minimumDate}
          max={range.maximumDate}
          style={INPUT_STYLE}
          onChange={(event) => setDraft(event.target.value)}
        />
      </InputBox>
      <Button label="Done" disabled={!draft} onPress={() => onSelect(draft)} />
    </Sheet>
  );
}
