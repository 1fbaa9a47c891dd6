import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { useController } from "react-hook-form";
import { formatVenueAddress } from "../../utils/venueFormats";
import FieldFrame from "../form/FieldFrame";
import PickerButton from "../form/PickerButton";
import VenuePickerSheet from "./VenuePickerSheet";

const RULES = { required: "Choose a venue, or switch to “Somewhere else”." };

/** Holds a VenueSummary, or null. `onUnlistedPlace` receives search text that matched no venue. */
export default function VenueField({ control, name, onUnlistedPlace }) {
  const { field, fieldState } = useController({ control, name, rules: RULES });
  const [isOpen, setIsOpen] = useState(false);

  function selectVenue(venue) {
    setIsOpen(false);
    field.onChange(venue);
  }

  return (
    <FieldFrame
      focusRef={field.ref}
      label="Venue"
      hint={field.value && formatVenueAddress(field.value)}
      error={fieldState.error?.message}
    >
      <PickerButton
        icon={Store}
        label="Venue"
        text={field.value?.name}
        placeholder="Search venues"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VenuePickerSheet
          onSelect={selectVenue}
          onUnlistedPlace={onUnlistedPlace}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
