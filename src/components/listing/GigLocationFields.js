import MapPin from "lucide-react-native/icons/map-pin";
import { useController, useWatch } from "react-hook-form";
import FormSection from "../form/FormSection";
import TextField from "../form/TextField";
import MapPointField from "../place/MapPointField";
import TimeZoneField from "../place/TimeZoneField";
import Segments from "../ui/Segments";
import VenueField from "../venue/VenueField";

const LOCATION_TYPES = [
  { value: "venue", label: "At a venue" },
  { value: "place", label: "Somewhere else" },
];

export default function GigLocationFields({ form }) {
  const { control } = form;
  const { field: locationType } = useController({ control, name: "locationType" });
  const point = useWatch({ control, name: "point" });
  const isAtVenue = locationType.value === "venue";

  // The form focuses errors in registration order, and these inputs mount after the date's.
  form.register("placeName", { disabled: isAtVenue });
  form.register("point", { disabled: isAtVenue });
  form.register("venue", { disabled: !isAtVenue });

  function selectLocationType(value) {
    form.clearErrors(["venue", "placeName", "point"]);
    locationType.onChange(value);
  }

  function enterUnlistedPlace(placeName) {
    if (placeName) form.setValue("placeName", placeName);
    selectLocationType("place");
  }

  return (
    <FormSection icon={MapPin} title="Where">
      <Segments options={LOCATION_TYPES} value={locationType.value} onChange={selectLocationType} />
      {isAtVenue ? (
        <VenueField control={control} name="venue" onUnlistedPlace={enterUnlistedPlace} />
      ) : (
        <>
          <TextField
            control={control}
            name="placeName"
            label="Place name"
            placeholder="e.g. a park or a shop"
            rules={{ required: "Name the place." }}
            autoCapitalize="words"
          />
          <MapPointField
            control={control}
            name="point"
            label="On the map"
            hint="The pin is public. Directions and check-ins use it."
            rules={{ required: "Mark the place on the map." }}
          />
          <TimeZoneField control={control} name="timeZone" point={point} />
        </>
      )}
    </FormSection>
  );
}
