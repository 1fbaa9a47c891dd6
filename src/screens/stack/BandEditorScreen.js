import BandCreationForm from "../../components/band/BandCreationForm";
import BandEditForm from "../../components/band/BandEditForm";
import FormSkeleton from "../../components/skeletons/FormSkeleton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useOwnedBandQuery } from "../../hooks/useBands";
import useDeletedProfileExit from "../../hooks/useDeletedProfileExit";

export default function BandEditorScreen({ route }) {
  const { bandId, section } = route.params ?? {};
  if (!bandId) return <BandCreationForm />;
  return <ExistingBandEditor key={bandId} bandId={bandId} initialSection={section} />;
}

function ExistingBandEditor({ bandId, initialSection }) {
  const bandQuery = useOwnedBandQuery(bandId);
  const { isDeleted, exitEditor } = useDeletedProfileExit();

  if (isDeleted) return <Screen />;
  if (bandQuery.data) {
    return (
      <BandEditForm band={bandQuery.data} initialSection={initialSection} onDeleted={exitEditor} />
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Edit band" />
      <QueryView query={bandQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
