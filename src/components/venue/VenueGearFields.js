import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Plus from "lucide-react-native/icons/plus";
import Speaker from "lucide-react-native/icons/speaker";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { useParseGearMutation } from "../../hooks/useGear";
import FieldFrame from "../form/FieldFrame";
import FormSection from "../form/FormSection";
import Input from "../form/Input";
import Button from "../ui/Button";
import ChipGroup from "../ui/ChipGroup";
import Touchable from "../ui/Touchable";
import GearEntryLabel from "./GearEntryLabel";
import GearPickerSheet from "./GearPickerSheet";

/** Holds `gear`, an array of `{text, gearId}`, and `gearText`, which is not yet split into it. */
export default function VenueGearFields({ control }) {
  const { field: gear, fieldState } = useController({ control, name: "gear" });
  const { field: gearText } = useController({ control, name: "gearText" });
  const parseGear = useParseGearMutation({ showsErrorInline: true });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const error = fieldState.error ?? parseGear.error;

  function addTypedGear() {
    parseGear.mutate([...gear.value.map((entry) => entry.text), gearText.value], {
      onSuccess({ items }) {
        gear.onChange(items);
        gearText.onChange("");
      },
    });
  }

  return (
    <FormSection icon={Speaker} title="Gear" subtitle="Bands check it against their rider">
      {gear.value.length > 0 && (
        <ChipGroup>
          {gear.value.map((entry) => (
            <Touchable
              key={entry.text}
              aria-label={`Remove ${entry.text}`}
              style={styles.entry}
              onPress={() => gear.onChange(gear.value.filter(({ text }) => text !== entry.text))}
            >
              <GearEntryLabel entry={entry}>
                <X size={14} color={colors.textMuted} />
              </GearEntryLabel>
            </Touchable>
          ))}
        </ChipGroup>
      )}
      <Button
        label="Choose gear"
        icon={LayoutGrid}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldFrame
        focusRef={gear.ref}
        label="Or type or paste a list"
        hint="One item a line, or separated by commas."
        error={error?.message}
      >
        <Input
          multiline
          aria-label="Gear list"
          placeholder="e.g. 4 x wedges, drum kit"
          readOnly={parseGear.isPending}
          hasError={Boolean(error)}
          value={gearText.value}
          onChangeText={gearText.onChange}
        />
      </FieldFrame>
      {gearText.value.trim() !== "" && (
        <Button
          label="Add to gear"
          icon={Plus}
          variant="secondary"
          isBusy={parseGear.isPending}
          onPress={addTypedGear}
        />
      )}
      {isPickerOpen && (
        <GearPickerSheet
          entries={gear.value}
          onChange={gear.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  entry: { maxWidth: "100%", minHeight: sizes.touchTarget, justifyContent: "center" },
});
