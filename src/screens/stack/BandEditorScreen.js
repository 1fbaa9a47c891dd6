import BandCreationForm from "../../components/band/BandCreationForm";
import BandEditForm from "../../components/band/BandEditForm";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useOwnedBandQuery } from "../../hooks/useBands";

export default function BandEditorScreen({ route }) {
  const { bandId, section } = route.params ?? {};
  if (!bandId) return <BandCreationForm />;
  return <ExistingBandEditor key={bandId} bandId={bandId} initialSection={section} />;
}

function ExistingBandEditor({ bandId, initialSection }) {
  const bandQuery = useOwnedBandQuery(bandId);
  if (bandQuery.data) return <BandEditForm band={bandQuery.data} initialSection={initialSection} />;
  return (
    <Screen>
      <ScreenHeader title="Edit band" />
      <QueryView query={bandQuery} />
    </Screen>
  );
}
