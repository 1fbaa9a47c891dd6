import GigForm from "../../components/listing/GigForm";
import FormSkeleton from "../../components/skeletons/FormSkeleton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useGigEditorQuery } from "../../hooks/useListings";

export default function GigEditorScreen({ route }) {
  const query = useGigEditorQuery(route.params);
  const title = route.params.gigId ? "Edit gig" : "Publish own gig";

  if (query.data) return <GigForm title={title} {...query.data} />;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
