import FormSkeleton from "../../components/skeletons/FormSkeleton";
import EditSlotForm from "../../components/slot/EditSlotForm";
import PublishSlotForm from "../../components/slot/PublishSlotForm";
import UnverifiedVenueView from "../../components/slot/UnverifiedVenueView";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useSlotQuery } from "../../hooks/useSlots";
import { useManagedVenueQuery } from "../../hooks/useVenues";

/** Edits `slotId`, or publishes a new slot, which starts as a copy of `templateSlotId` if given. */
export default function SlotEditorScreen({ route }) {
  const { venueId, slotId, templateSlotId } = route.params;
  const venueQuery = useManagedVenueQuery(venueId);
  const slotQuery = useSlotQuery(slotId ?? templateSlotId);
  const unloadedQuery = [venueQuery, slotQuery].find((query) => query.isEnabled && !query.data);

  if (unloadedQuery || !venueQuery.data.allowedActions.includes("publish_slot")) {
    return (
      <Screen>
        <ScreenHeader title={slotId ? "Edit slot" : "Publish slot"} />
        <QueryView query={unloadedQuery ?? venueQuery} skeleton={<FormSkeleton />}>
          {(venue) => <UnverifiedVenueView venue={venue} />}
        </QueryView>
      </Screen>
    );
  }
  if (slotId) return <EditSlotForm slot={slotQuery.data} />;
  return <PublishSlotForm venue={venueQuery.data} templateSlot={slotQuery.data} />;
}
