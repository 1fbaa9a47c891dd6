import { useState } from "react";
import { useController } from "react-hook-form";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import FieldFrame from "../form/FieldFrame";
import Chip from "../ui/Chip";
import ChipGroup from "../ui/ChipGroup";
import TextButton from "../ui/TextButton";

/** Holds one style id. Styles outside `bandStyleIds` show on request. */
export default function GigStyleField({ control, name, bandStyleIds }) {
  const { field, fieldState } = useController({ control, name });
  const [showsAllStyles, setShowsAllStyles] = useState(!bandStyleIds.includes(field.value));
  const options = MUSIC_STYLES.filter(({ id }) => showsAllStyles || bandStyleIds.includes(id));

  return (
    <FieldFrame label="Style" error={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ id, name: label, icon, palette }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            icon={icon}
            color={palette.base}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        {!showsAllStyles && (
          <TextButton label="Other styles" onPress={() => setShowsAllStyles(true)} />
        )}
      </ChipGroup>
    </FieldFrame>
  );
}
