import Button from "../ui/Button";
import Card from "../ui/Card";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import VenueRow from "./VenueRow";

export default function NamesakeSheet({ namesakes, onSelect, onConfirm, onClose }) {
  return (
    <Sheet title="Is it already listed?" onClose={onClose}>
      <Text>
        We found a similar name nearby. If that’s your venue, claim it and keep the gigs that are
        already listed there.
      </Text>
      {namesakes.map((venue) => (
        <Card key={venue.id}>
          <VenueRow venue={venue} onPress={() => onSelect(venue)} />
        </Card>
      ))}
      <Button label="Mine is a different venue" variant="secondary" onPress={onConfirm} />
    </Sheet>
  );
}
