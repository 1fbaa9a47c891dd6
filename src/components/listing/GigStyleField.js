import { useState } from "react";
import { useController } from "react-hook-form";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import FieldFrame from "../form/FieldFrame";
import RadioChips from "../ui/RadioChips";
import TextButton from "../ui/TextButton";

/** Holds one style id. Styles outside `bandStyleIds` show on request. */
export default function GigStyleField({ control, name, bandStyleIds }) {
  const { field, fieldState } = useController({ control, name });
  const [showsAllStyles, setShowsAllStyles] = useState(!bandStyleIds.includes(field.value));
  const options = MUSIC_STYLES.filter(({ id }) => showsAllStyles || bandStyleIds.includes(id));

  return (
    <FieldFrame label="Style" error={fieldState.error?.message}>
      <RadioChips options={options} value={field.value} onChange={field.onChange}>
        {!showsAllStyles && (
          <TextButton label="Other styles" onPress={() => setShowsAllStyles(true)} />
        )}
      </RadioChips>
    </FieldFrame>
  );
}
