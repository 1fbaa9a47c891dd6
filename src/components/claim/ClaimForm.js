import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileCheck from "lucide-react-native/icons/file-check";
import useApiForm from "../../hooks/useApiForm";
import { useClaimUpload } from "../../hooks/useClaims";
import { useAskNotificationPermission } from "../../hooks/useNotificationPermission";
import { showToast } from "../../stores/toastStore";
import FormScreen from "../form/FormScreen";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import VenueRow from "../venue/VenueRow";
import ClaimStatusPanel from "./ClaimStatusPanel";
import ProofField from "./ProofField";

export default function ClaimForm({ venue }) {
  const navigation = useNavigation();
  const askNotificationPermission = useAskNotificationPermission();
  const upload = useClaimUpload(venue.id);
  const form = useApiForm({
    defaultValues: { proof: null },
    async onSubmit({ proof }) {
      const claim = await upload.startUpload(proof);
      if (claim === null) return null;
      showToast("Claim sent");
      askNotificationPermission();
      return claim;
    },
  });

  return (
    <FormScreen form={form} title="Claim venue" subtitle={venue.name} submitLabel="Send claim">
      <ClaimStatusPanel venue={venue} />
      <Card>
        <VenueRow
          venue={venue}
          onPress={() => navigation.navigate("VenueProfile", { venueId: venue.id })}
        />
      </Card>
      <ProofField control={form.control} name="proof" upload={upload} />
      <DetailRow
        icon={FileCheck}
        title="What counts as proof"
        subtitle="A licence, lease, utility bill or letter that shows your name with the venue's name or address."
      />
      <DetailRow
        icon={EyeOff}
        title="It stays private"
        subtitle="Only you and our moderators can see it. We delete it 30 days after the decision."
      />
    </FormScreen>
  );
}
