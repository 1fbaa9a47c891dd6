import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { GEAR_CATEGORIES } from "../../constants/gear";
import { colors } from "../../constants/theme";
import { hideToast, showToast } from "../../stores/toastStore";
import { formatCount } from "../../utils/numberFormats";
import FieldFrame from "../form/FieldFrame";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import RiderGearSheet from "./RiderGearSheet";
import RiderItemRow from "./RiderItemRow";
import StarterRiderPicker from "./StarterRiderPicker";

/** Holds an array of rider items. `children` is an action that needs at least one item. */
export default function RiderField({ control, name, label, children }) {
  const { field, fieldState } = useController({ control, name });
  const items = field.value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = items.length === 0;

  function setItems(newItems) {
    // An earlier toast's Undo would also revert this change.
    hideToast();
    field.onChange(newItems);
  }

  function updateItem(changedItem, changes) {
    setItems(items.map((item) => (item === changedItem ? { ...item, ...changes } : item)));
  }

  function removeItems(removedItems, message) {
    setItems(items.filter((item) => !removedItems.includes(item)));
    showToast(message, { tone: "info", action: { label: "Undo", onPress: () => setItems(items) } });
  }

  function renderCategory({ id, name: categoryName, icon }) {
    const categoryItems = items.filter((item) => item.category === id);
    if (categoryItems.length === 0) return null;
    return (
      <Card key={id} style={styles.category}>
        <IconLabel icon={icon} label={categoryName} variant="overline" color={colors.primary} />
        {categoryItems.map((item, index) => (
          <RiderItemRow
            key={index}
            item={item}
            onChange={(changes) => updateItem(item, changes)}
            onRemove={() => removeItems([item], `${item.name} removed`)}
          />
        ))}
      </Card>
    );
  }

  const addButton = (
    <Button label="Add gear" icon={Plus} variant="secondary" onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <FieldFrame
      focusRef={field.ref}
      label={isEmpty ? label : `${label} · ${formatCount(items.length, "item")}`}
      error={fieldState.error?.message}
    >
      {isEmpty ? (
        <>
          <Text>
            What do you need from a venue? Start from a typical set-up, or add your own gear.
          </Text>
          <StarterRiderPicker onSelect={setItems} />
          {addButton}
        </>
      ) : (
        <>
          <Text>
            Tick what you can’t play without. Each offer shows how much of it the venue has.
          </Text>
          <Row wraps style={styles.actions}>
            <View style={styles.action}>{addButton}</View>
            {children && <View style={styles.action}>{children}</View>}
          </Row>
          {GEAR_CATEGORIES.map(renderCategory)}
          <TextButton
            label="Clear rider"
            color={colors.danger}
            onPress={() => removeItems(items, "Rider cleared")}
          />
        </>
      )}
      {isSheetOpen && (
        <RiderGearSheet items={items} onChange={setItems} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: 4 },
  action: { flexGrow: 1 },
  category: { gap: 8, paddingRight: 12 },
});
