import Handshake from "lucide-react-native/icons/handshake";
import Lock from "lucide-react-native/icons/lock";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import CurrencyField from "../form/CurrencyField";
import FeeField from "../form/FeeField";
import FormSection from "../form/FormSection";
import MapPointField from "../place/MapPointField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TravelRadiusField from "./TravelRadiusField";

const HOME_RULES = { required: "Choose where your band is based." };

/** The private settings that decide which slots reach a band. */
export default function BandOfferFields({ control }) {
  const radiusKm = useWatch({ control, name: "radiusKm" });
  return (
    <FormSection icon={Handshake} title="Your offers" subtitle="Which open dates reach you">
      <MapPointField
        control={control}
        name="homePoint"
        rules={HOME_RULES}
        label="Home area"
        radiusKm={radiusKm}
      />
      <TravelRadiusField control={control} name="radiusKm" />
      <Row wraps gap={12} style={styles.feeRow}>
        <FeeField
          control={control}
          name="minFee"
          label="Minimum fee"
          hint="Enter 0 for no minimum."
          style={styles.fee}
        />
        <CurrencyField control={control} name="currency" style={styles.currency} />
      </Row>
      <Notice
        tone="neutral"
        icon={Lock}
        message="Your exact location and minimum fee stay private. People see only your town."
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  feeRow: { alignItems: "flex-start" },
  fee: { flexGrow: 2, flexBasis: 140 },
  currency: { flexGrow: 1, flexBasis: 112 },
});
