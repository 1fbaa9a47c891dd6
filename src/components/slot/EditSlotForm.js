import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import useApiForm from "../../hooks/useApiForm";
import { useUpdateSlotMutation } from "../../hooks/useSlots";
import { showToast } from "../../stores/toastStore";
import {
  buildSlotRequest,
  buildSlotValues,
  SLOT_INPUT_NAMES_BY_FIELD,
} from "../../validation/slotForm";
import FormScreen from "../form/FormScreen";
import Notice from "../ui/Notice";
import SlotContentFields from "./SlotContentFields";
import SlotScheduleFields from "./SlotScheduleFields";

export default function EditSlotForm({ slot }) {
  const navigation = useNavigation();
  const updateSlot = useUpdateSlotMutation(slot.id);
  const areTermsFrozen = !slot.allowedActions.includes("edit_terms");
  const form = useApiForm({
    defaultValues: buildSlotValues(slot),
    inputNamesByField: SLOT_INPUT_NAMES_BY_FIELD,
    onSubmit: (values) => updateSlot.mutateAsync(buildSlotRequest(values)),
    onSuccess() {
      navigation.goBack();
      showToast("Slot saved");
    },
  });

  return (
    <FormScreen form={form} title="Edit slot" subtitle={slot.venue.name} submitLabel="Save changes">
      {areTermsFrozen && (
        <Notice
          icon={Lock}
          message="A band has applied, so the date, length, fee and notice are fixed. You can still agree on a different date, fee or notice in a negotiation."
        />
      )}
      <SlotScheduleFields form={form} town={slot.venue.town} areTermsFrozen={areTermsFrozen} />
      <SlotContentFields
        control={form.control}
        venueId={slot.venueId}
        currency={slot.currency}
        areTermsFrozen={areTermsFrozen}
      />
    </FormScreen>
  );
}
