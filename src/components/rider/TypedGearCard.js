import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { GEAR_CATEGORIES } from "../../constants/gear";
import { useGearCatalogueQuery, useParseGearMutation } from "../../hooks/useGear";
import { convertToRiderItem } from "../../utils/riderItems";
import FieldFrame from "../form/FieldFrame";
import Button from "../ui/Button";
import Card from "../ui/Card";
import RadioChips from "../ui/RadioChips";
import Text from "../ui/Text";

/** Converts `text`, such as "2 x wedges, theremin", to rider items and passes them to `onAdd`. */
export default function TypedGearCard({ text, onAdd }) {
  const catalogueItems = useGearCatalogueQuery().data?.items ?? [];
  const parseGear = useParseGearMutation();
  const [category, setCategory] = useState("backline");

  function addEntries({ items: entries }) {
    onAdd(entries.map((entry) => convertToRiderItem(entry, catalogueItems, category)));
  }

  return (
    <Card>
      <Text variant="subheading" numberOfLines={3}>
        “{text}”
      </Text>
      <FieldFrame label="List it under" hint="Gear that we recognise goes to its usual section.">
        <RadioChips options={GEAR_CATEGORIES} value={category} onChange={setCategory} />
      </FieldFrame>
      <Button
        label="Add as typed"
        icon={Plus}
        isBusy={parseGear.isPending}
        onPress={() => parseGear.mutate([text], { onSuccess: addEntries })}
      />
    </Card>
  );
}
