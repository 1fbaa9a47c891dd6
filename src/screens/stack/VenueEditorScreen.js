import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import FormSkeleton from "../../components/skeletons/FormSkeleton";
import EmptyResultView from "../../components/ui/EmptyResultView";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import EditVenueForm from "../../components/venue/EditVenueForm";
import NewVenueForm from "../../components/venue/NewVenueForm";
import useDeletedProfileExit from "../../hooks/useDeletedProfileExit";
import { useManagedVenueQuery } from "../../hooks/useVenues";

export default function VenueEditorScreen({ route }) {
  const { venueId, name } = route.params ?? {};
  return venueId ? <SavedVenueEditor venueId={venueId} /> : <NewVenueForm initialName={name} />;
}

function SavedVenueEditor({ venueId }) {
  const navigation = useNavigation();
  const query = useManagedVenueQuery(venueId);
  const { isDeleted, exitEditor } = useDeletedProfileExit();

  if (isDeleted) return <Screen />;
  if (query.data?.allowedActions.includes("edit")) {
    return <EditVenueForm key={venueId} venue={query.data} onDeleted={exitEditor} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Edit venue" subtitle={query.data?.name} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyResultView
            icon={Lock}
            isError
            title="You can't edit this venue"
            message="Only its verified owner can. Until it has one, whoever added it can."
            action={{
              label: "See claim status",
              onPress: () => navigation.replace("VenueClaim", { venueId }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
