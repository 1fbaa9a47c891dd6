import { useController } from "react-hook-form";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import Chip from "../ui/Chip";
import ChipGroup from "../ui/ChipGroup";
import FieldFrame from "./FieldFrame";

/** Holds an array of style ids, in the order of selection. */
export default function StylesField({ control, name, rules, label, hint }) {
  const { field, fieldState } = useController({ control, name, rules });
  const selectedIds = field.value;

  function toggleStyle(styleId) {
    const otherIds = selectedIds.filter((id) => id !== styleId);
    field.onChange(selectedIds.includes(styleId) ? otherIds : [...otherIds, styleId]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup>
        {MUSIC_STYLES.map((style) => (
          <Chip
            key={style.id}
            label={style.name}
            icon={style.icon}
            color={style.palette.base}
            isSelected={selectedIds.includes(style.id)}
            onPress={() => toggleStyle(style.id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
