import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useApiForm from "../../hooks/useApiForm";
import { useFindNamesakesMutation, useSaveVenueMutation } from "../../hooks/useVenues";
import { showToast } from "../../stores/toastStore";
import { buildNewVenueValues, buildVenueRequest } from "../../validation/venueForm";
import FormScreen from "../form/FormScreen";
import NamesakeSheet from "./NamesakeSheet";
import VenueFields from "./VenueFields";

export default function NewVenueForm({ initialName }) {
  const navigation = useNavigation();
  const findNamesakes = useFindNamesakesMutation();
  const saveVenue = useSaveVenueMutation();
  const [namesakes, setNamesakes] = useState([]);
  const isWarningOpen = namesakes.length > 0;

  const form = useApiForm({
    defaultValues: buildNewVenueValues(initialName),
    async onSubmit(values) {
      const request = buildVenueRequest(values);
      // A submit from the open warning confirms that the venue is a different one.
      if (!isWarningOpen) {
        const { items } = await findNamesakes.mutateAsync(request);
        setNamesakes(items);
        if (items.length > 0) return null;
      }
      return saveVenue.mutateAsync(request);
    },
    onSuccess(venue) {
      showToast("Venue added");
      navigation.replace("VenueClaim", { venueId: venue.id });
    },
  });

  function confirmNewVenue() {
    form.submitForm();
    setNamesakes([]);
  }

  function claimNamesake(venue) {
    setNamesakes([]);
    // Keeps the input, but lets the claim screen pop this one without a discard confirmation.
    form.reset(form.getValues());
    navigation.navigate("VenueClaim", { venueId: venue.id });
  }

  return (
    <FormScreen form={form} title="Add a venue" subtitle="Free to list" submitLabel="Add venue">
      <VenueFields control={form.control} />
      {isWarningOpen && (
        <NamesakeSheet
          namesakes={namesakes}
          onSelect={claimNamesake}
          onConfirm={confirmNewVenue}
          onClose={() => setNamesakes([])}
        />
      )}
    </FormScreen>
  );
}
