import ComparisonTable from "../../components/application/ComparisonTable";
import ComparisonSkeleton from "../../components/skeletons/ComparisonSkeleton";
import ReopenSlotButton from "../../components/slot/ReopenSlotButton";
import SlotCard from "../../components/slot/SlotCard";
import SlotMenu from "../../components/slot/SlotMenu";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useSlotQuery } from "../../hooks/useSlots";

export default function SlotApplicationsScreen({ navigation, route }) {
  const { slotId, applicationId } = route.params;
  const slotQuery = useSlotQuery(slotId);
  const slot = slotQuery.data;
  const isPublisher = slot?.viewerBandId === null;

  return (
    <Screen>
      <ScreenHeader title="Applications" subtitle={slot?.venue.name}>
        {slot?.allowedActions.length > 0 && <SlotMenu slot={slot} />}
      </ScreenHeader>

      {slot ? (
        <ComparisonTable
          key={slot.id}
          slot={slot}
          initialExpandedId={applicationId}
          onRefresh={slotQuery.refetch}
          header={
            <>
              {isPublisher && <SlotCard slot={slot} />}
              {slot.allowedActions.includes("reopen") && (
                <ReopenSlotButton
                  slotId={slot.id}
                  onReopened={(copy) => navigation.setParams({ slotId: copy.id })}
                />
              )}
            </>
          }
        />
      ) : (
        <QueryView query={slotQuery} skeleton={<ComparisonSkeleton hasSlotCard />} />
      )}
    </Screen>
  );
}
