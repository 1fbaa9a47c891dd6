import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import useApiForm from "../../hooks/useApiForm";
import { useAskNotificationPermission } from "../../hooks/useNotificationPermission";
import { usePublishSlotMutation } from "../../hooks/useSlots";
import { showToast } from "../../stores/toastStore";
import {
  buildSlotRequest,
  buildSlotValues,
  NEW_SLOT_VALUES,
  SLOT_INPUT_NAMES_BY_FIELD,
} from "../../validation/slotForm";
import FormScreen from "../form/FormScreen";
import OccupiedDatesNotice from "./OccupiedDatesNotice";
import SlotContentFields from "./SlotContentFields";
import SlotScheduleFields from "./SlotScheduleFields";
import WeeklyRepeatFields from "./WeeklyRepeatFields";

export default function PublishSlotForm({ venue, templateSlot }) {
  const navigation = useNavigation();
  const publishSlot = usePublishSlotMutation();
  const askNotificationPermission = useAskNotificationPermission();
  const form = useApiForm({
    defaultValues: templateSlot
      ? { ...buildSlotValues(templateSlot), date: "", deadlineDate: "" }
      : NEW_SLOT_VALUES,
    inputNamesByField: SLOT_INPUT_NAMES_BY_FIELD,
    onSubmit: (values) =>
      publishSlot.mutateAsync({
        ...buildSlotRequest(values),
        venueId: venue.id,
        weekCount: values.repeatsWeekly ? Number(values.weekCount) : 1,
      }),
    onSuccess() {
      const params = { venueId: venue.id, segment: "slots" };
      navigation.popTo("Tabs", { screen: "Bookings", params });
      showToast("Published. Bands that match can apply now.");
      askNotificationPermission();
    },
  });
  const repeatsWeekly = useWatch({ control: form.control, name: "repeatsWeekly" });

  return (
    <FormScreen
      form={form}
      title="Publish slot"
      subtitle={venue.name}
      submitLabel={repeatsWeekly ? "Publish weekly slots" : "Publish slot"}
    >
      <SlotScheduleFields form={form} town={venue.town} suggestsDeadline>
        <WeeklyRepeatFields control={form.control} />
        <OccupiedDatesNotice control={form.control} venueId={venue.id} />
      </SlotScheduleFields>
      <SlotContentFields control={form.control} venueId={venue.id} currency={venue.currency} />
    </FormScreen>
  );
}
