import Lock from "lucide-react-native/icons/lock";
import { StyleSheet } from "react-native";
import { useManagedVenuesQuery } from "../../hooks/useVenues";
import ClaimStatusCard from "../claim/ClaimStatusCard";
import Button from "../ui/Button";
import ScreenScrollView from "../ui/ScreenScrollView";
import Text from "../ui/Text";

/** Replaces the slot list until the user is the venue's verified owner. */
export default function UnverifiedVenueView({ venue }) {
  const venuesQuery = useManagedVenuesQuery();
  return (
    <ScreenScrollView onRefresh={venuesQuery.refetch}>
      <ClaimStatusCard venue={venue} />
      <Button label="Publish slot" icon={Lock} disabled />
      <Text variant="caption" style={styles.reason}>
        Only a verified owner can publish slots, so that bands know every offer is real.
      </Text>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: 24, textAlign: "center" },
});
