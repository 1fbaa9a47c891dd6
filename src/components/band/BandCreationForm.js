import { useNavigation } from "@react-navigation/native";
import useBandForm from "../../hooks/useBandForm";
import { showToast } from "../../stores/toastStore";
import FormScreen from "../form/FormScreen";
import RiderField from "../rider/RiderField";
import BandIdentityFields from "./BandIdentityFields";
import BandOfferFields from "./BandOfferFields";

/** Asks only for what offers need. The photo, biography and tracks follow in BandEditForm. */
export default function BandCreationForm() {
  const navigation = useNavigation();
  const form = useBandForm({ onSuccess: openOffers });

  function openOffers({ id: bandId }) {
    navigation.popTo("Tabs", { screen: "Bookings", params: { bandId } });
    showToast("Your band is ready for offers", {
      action: {
        label: "Add music",
        onPress: () => navigation.navigate("BandEditor", { bandId, section: "tracks" }),
      },
    });
  }

  return (
    <FormScreen
      form={form}
      title="Set up your band"
      subtitle="Add a photo and tracks afterwards"
      submitLabel="Create band"
    >
      <BandIdentityFields control={form.control} />
      <BandOfferFields control={form.control} />
      <RiderField control={form.control} name="riderItems" label="Rider (optional)" />
    </FormScreen>
  );
}
