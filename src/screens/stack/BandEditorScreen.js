import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import BandCreationForm from "../../components/band/BandCreationForm";
import BandEditForm from "../../components/band/BandEditForm";
import FormSkeleton from "../../components/skeletons/FormSkeleton";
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
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  // The form unmounts first, so that leaving does not ask about its unsaved changes.
  useEffect(() => {
    if (isDeleted) navigation.popTo("Tabs", { screen: "Bookings" });
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen />;
  if (bandQuery.data) {
    return (
      <BandEditForm
        band={bandQuery.data}
        initialSection={initialSection}
        onDeleted={() => setIsDeleted(true)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Edit band" />
      <QueryView query={bandQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
