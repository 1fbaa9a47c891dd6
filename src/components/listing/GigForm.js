import { useNavigation } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import useApiForm from "../../hooks/useApiForm";
import { useSaveGigMutation } from "../../hooks/useListings";
import { useAskNotificationPermission } from "../../hooks/useNotificationPermission";
import { showToast } from "../../stores/toastStore";
import { buildGigRequest, buildGigValues, buildNewGigValues } from "../../validation/gigForm";
import FormScreen from "../form/FormScreen";
import FormSection from "../form/FormSection";
import TextField from "../form/TextField";
import Notice from "../ui/Notice";
import GigLocationFields from "./GigLocationFields";
import GigStartFields from "./GigStartFields";
import GigStyleField from "./GigStyleField";

const PUBLISH_NOTICE =
  "It goes on the map as “Listed by the band”. We tell your followers, and the owner of a verified venue.";
const EDIT_NOTICE = "If you change the time or place, we tell everyone who planned this gig.";

/** Edits `gig`, or publishes a new one if it is null. `venue` and `slot` prefill a new gig. */
export default function GigForm({ title, band, gig, venue, slot }) {
  const navigation = useNavigation();
  const askNotificationPermission = useAskNotificationPermission();
  const saveGig = useSaveGigMutation({ bandId: band.id, gigId: gig?.id });
  const form = useApiForm({
    defaultValues: gig ? buildGigValues(gig) : buildNewGigValues(band, venue, slot?.startsAtLocal),
    inputNamesByField: { startsAtLocal: "time" },
    onSubmit: (values) => saveGig.mutateAsync(buildGigRequest(values)),
    onSuccess(savedGig) {
      const openGig = () => navigation.navigate("GigDetail", { gigId: savedGig.id });
      showToast(gig ? "Gig saved" : "Your gig is on the map", {
        action: { label: "View", onPress: openGig },
      });
      askNotificationPermission();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={band.name}
      submitLabel={gig ? "Save changes" : "Publish gig"}
    >
      <GigLocationFields form={form} />
      <GigStartFields control={form.control} />
      <FormSection icon={NotebookPen} title="Details">
        <GigStyleField control={form.control} name="style" bandStyleIds={band.styles} />
        <TextField
          control={form.control}
          name="priceNote"
          label="Price for the audience"
          placeholder="e.g. Free entry"
          hint="Optional. What it costs, or where to get tickets."
        />
      </FormSection>
      <Notice icon={Megaphone} message={gig ? EDIT_NOTICE : PUBLISH_NOTICE} />
    </FormScreen>
  );
}
