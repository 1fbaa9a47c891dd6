import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useOffersQuery, useRestoreOfferMutation } from "../../hooks/useOffers";
import { formatTimeAndFee } from "../../utils/bookingStatus";
import DateTile from "../ui/DateTile";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";

/** Opens the declined offers that are still open. It renders nothing if there are none. */
export default function DeclinedOffersLink({ bandId }) {
  const query = useOffersQuery(bandId, { declined: true });
  return query.data?.items.length > 0 && <DeclinedOffers bandId={bandId} query={query} />;
}

function DeclinedOffers({ bandId, query }) {
  const restoreOffer = useRestoreOfferMutation(bandId);
  const [isOpen, setIsOpen] = useState(false);

  function restoreAndClose(slotId) {
    setIsOpen(false);
    restoreOffer.mutate(slotId);
  }

  return (
    <>
      <TextButton label="Show declined offers" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Declined offers"
          subtitle="Venues aren't told when you decline."
          onClose={() => setIsOpen(false)}
        >
          {query.data.items.map(({ slot }) => (
            <Row key={slot.id} gap={12}>
              <DateTile localDateTime={slot.startsAtLocal} />
              <View style={styles.details}>
                <Text variant="subheading" numberOfLines={2}>
                  {slot.venue.name}
                </Text>
                <Text variant="caption">{formatTimeAndFee(slot)}</Text>
              </View>
              <TextButton label="Restore" onPress={() => restoreAndClose(slot.id)} />
            </Row>
          ))}
          {query.hasNextPage && (
            <TextButton label="Show more" onPress={() => query.fetchNextPage()} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
