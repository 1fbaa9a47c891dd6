import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import useBandForm from "../../hooks/useBandForm";
import { useDeleteBandMutation } from "../../hooks/useBands";
import { deleteBandPhoto, uploadBandPhoto } from "../../services/bandApi";
import { showToast } from "../../stores/toastStore";
import FormScreen from "../form/FormScreen";
import TextField from "../form/TextField";
import DeleteProfileButton from "../profile/DeleteProfileButton";
import GenerateRiderButton from "../rider/GenerateRiderButton";
import RiderField from "../rider/RiderField";
import IconButton from "../ui/IconButton";
import Segments from "../ui/Segments";
import PhotoField from "../upload/PhotoField";
import BandIdentityFields from "./BandIdentityFields";
import BandOfferFields from "./BandOfferFields";
import TrackManager from "./TrackManager";

const SECTIONS = [
  { value: "profile", label: "Profile", fieldNames: ["name", "styles", "biography"] },
  { value: "offers", label: "Offers", fieldNames: ["homePoint", "radiusKm", "minFee", "currency"] },
  { value: "rider", label: "Rider", fieldNames: ["riderItems"] },
  { value: "tracks", label: "Tracks", fieldNames: [] },
];

export default function BandEditForm({ band, initialSection, onDeleted }) {
  const navigation = useNavigation();
  const form = useBandForm({ band, onSuccess: closeEditor });
  const isKnownSection = SECTIONS.some(({ value }) => value === initialSection);
  const [section, setSection] = useState(isKnownSection ? initialSection : "profile");

  // The server can refuse a field of a hidden section, which must then become visible.
  const invalidSection = SECTIONS.find(({ fieldNames }) =>
    fieldNames.some((name) => name in form.formState.errors),
  );
  if (invalidSection && invalidSection.value !== section) setSection(invalidSection.value);

  // Unmounted fields are not validated on submit, so a section must be valid before it unmounts.
  function openSection(value) {
    if (!form.isSubmitting) form.handleSubmit(() => setSection(value))();
  }

  function closeEditor() {
    navigation.goBack();
    showToast("Band saved");
  }

  function getRiderDraft() {
    const { name, styles, riderItems } = form.getValues();
    return { band: { ...band, name, styles }, items: riderItems };
  }

  return (
    <FormScreen
      form={form}
      title="Edit band"
      subtitle={band.name}
      submitLabel="Save changes"
      headerActions={
        <IconButton
          icon={Eye}
          label="View public profile"
          onPress={() => navigation.navigate("BandProfile", { bandId: band.id })}
        />
      }
    >
      <Segments options={SECTIONS} value={section} onChange={openSection} />
      {section === "profile" && (
        <ProfileSection band={band} control={form.control} onDeleted={onDeleted} />
      )}
      {section === "offers" && <BandOfferFields control={form.control} />}
      {section === "rider" && (
        <RiderField control={form.control} name="riderItems" label="Rider">
          <GenerateRiderButton getDraft={getRiderDraft} />
        </RiderField>
      )}
      {section === "tracks" && <TrackManager band={band} />}
    </FormScreen>
  );
}

function ProfileSection({ band, control, onDeleted }) {
  const deleteBand = useDeleteBandMutation();
  return (
    <>
      <PhotoField
        photoUrl={band.photoUrl}
        uploadPhoto={(file, options) => uploadBandPhoto(band.id, file, options)}
        deletePhoto={() => deleteBandPhoto(band.id)}
      />
      <BandIdentityFields control={control}>
        <TextField
          control={control}
          name="biography"
          label="Biography"
          placeholder="Who you are and what a night with you sounds like"
          multiline
        />
      </BandIdentityFields>
      <DeleteProfileButton
        kind="band"
        profile={band}
        message="It loses its profile, tracks and followers, and its gigs and applications are cancelled. This can't be undone."
        mutation={deleteBand}
        onDeleted={onDeleted}
      />
    </>
  );
}
