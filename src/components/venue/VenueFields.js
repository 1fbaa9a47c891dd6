import Handshake from "lucide-react-native/icons/handshake";
import Lock from "lucide-react-native/icons/lock";
import Store from "lucide-react-native/icons/store";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { parseCapacity } from "../../validation/venueForm";
import CurrencyField from "../form/CurrencyField";
import FormSection from "../form/FormSection";
import TextField from "../form/TextField";
import MapPointField from "../place/MapPointField";
import TimeZoneField from "../place/TimeZoneField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import VenueGearFields from "./VenueGearFields";

const CAPACITY_RULES = {
  validate: (text) => parseCapacity(text) !== null || "Enter a number, such as 180.",
};

export default function VenueFields({ control, isIdentityFrozen = false }) {
  const point = useWatch({ control, name: "point" });
  const identityProps = isIdentityFrozen ? { readOnly: true, icon: Lock } : {};

  return (
    <>
      {isIdentityFrozen && (
        <Notice
          tone="warning"
          icon={Lock}
          message="The name, address and map pin are locked while a claim is in review."
        />
      )}
      <FormSection icon={Store} title="Your venue" subtitle="How fans and bands find it">
        <TextField
          control={control}
          name="name"
          label="Venue name"
          placeholder="As on your sign"
          rules={{ required: "Enter the venue's name." }}
          autoCapitalize="words"
          {...identityProps}
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder="Street and number"
          rules={{ required: "Enter the address." }}
          autoCapitalize="words"
          autoComplete="street-address"
          {...identityProps}
        />
        <MapPointField
          control={control}
          name="point"
          label="On the map"
          hint="Put the pin on the door. Directions and check-ins use it."
          rules={{ required: "Mark the venue on the map." }}
          disabled={isIdentityFrozen}
        />
        <TimeZoneField control={control} name="timeZone" point={point} />
      </FormSection>
      <FormSection icon={Handshake} title="Bookings" subtitle="What bands need to know">
        <Row gap={12} style={styles.columns}>
          <TextField
            control={control}
            name="capacity"
            label="Capacity"
            hint="People it holds"
            placeholder="e.g. 180"
            rules={CAPACITY_RULES}
            inputMode="numeric"
            style={styles.column}
          />
          <CurrencyField
            control={control}
            name="currency"
            hint="For the fees you offer"
            style={styles.column}
          />
        </Row>
      </FormSection>
      <VenueGearFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  column: { flex: 1 },
});
