import { useNavigation } from "@react-navigation/native";
import useApiForm from "../../hooks/useApiForm";
import { useDeleteVenueMutation, useSaveVenueMutation } from "../../hooks/useVenues";
import { deleteVenuePhoto, uploadVenuePhoto } from "../../services/venueApi";
import { showToast } from "../../stores/toastStore";
import { buildVenueRequest, buildVenueValues } from "../../validation/venueForm";
import FormScreen from "../form/FormScreen";
import DeleteProfileButton from "../profile/DeleteProfileButton";
import PhotoField from "../upload/PhotoField";
import VenueFields from "./VenueFields";

export default function EditVenueForm({ venue, onDeleted }) {
  const navigation = useNavigation();
  const saveVenue = useSaveVenueMutation(venue.id);
  const deleteVenue = useDeleteVenueMutation();
  const form = useApiForm({
    defaultValues: buildVenueValues(venue),
    onSubmit: (values) => saveVenue.mutateAsync(buildVenueRequest(values)),
    onSuccess() {
      showToast("Venue saved");
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Edit venue" subtitle={venue.name} submitLabel="Save changes">
      <PhotoField
        photoUrl={venue.photoUrl}
        uploadPhoto={(file, options) => uploadVenuePhoto(venue.id, file, options)}
        deletePhoto={() => deleteVenuePhoto(venue.id)}
      />
      <VenueFields
        control={form.control}
        isIdentityFrozen={!venue.allowedActions.includes("edit_identity")}
      />
      {venue.allowedActions.includes("delete") && (
        <DeleteProfileButton
          kind="venue"
          profile={venue}
          message="It leaves Earshot, so nobody can find or claim it. This can't be undone."
          mutation={deleteVenue}
          onDeleted={onDeleted}
        />
      )}
    </FormScreen>
  );
}
