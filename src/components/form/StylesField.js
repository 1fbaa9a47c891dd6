import { useController } from "react-hook-form";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import { showToast } from "../../stores/toastStore";
import Chip from "../ui/Chip";
import ChipGroup from "../ui/ChipGroup";
import FieldFrame from "./FieldFrame";

/** Holds an array of style ids, in the order of selection. */
export default function StylesField({ control, name, rules, label, hint, maxCount }) {
  const { field, fieldState } = useController({ control, name, rules });
  const selectedIds = field.value;

  function toggleStyle(styleId) {
    if (selectedIds.includes(styleId)) {
      field.onChange(selectedIds.filter((id) => id !== styleId));
    } else if (selectedIds.length === maxCount) {
      showToast(`Choose up to ${maxCount} styles.`, { tone: "info" });
    } else {
      field.onChange([...selectedIds, styleId]);
    }
  }

  return (
    <FieldFrame focusRef={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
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
