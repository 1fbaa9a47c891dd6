import Chip from "./Chip";
import ChipGroup from "./ChipGroup";

/**
 * A single choice among `options`, such as music styles. `value` is the selected option's id.
 *
 * @param {{options: {id: string, name: string, icon?: Function, palette?: {base: string}}[]}} props
 */
export default function RadioChips({ options, value, color, onChange, children }) {
  return (
    <ChipGroup>
      {options.map(({ id, name, icon, palette }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          icon={icon}
          color={palette?.base ?? color}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
