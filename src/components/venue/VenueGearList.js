import { useState } from "react";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import GearEntryLabel from "./GearEntryLabel";

const COLLAPSED_ENTRY_COUNT = 6;

export default function VenueGearList({ entries }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return <Text>This venue hasn’t listed its gear yet.</Text>;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Row wraps>
      {visibleEntries.map((entry) => (
        <GearEntryLabel key={entry.text} entry={entry} />
      ))}
      {entries.length > COLLAPSED_ENTRY_COUNT && (
        <TextButton
          label={isExpanded ? "Show fewer" : `Show all ${entries.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Row>
  );
}
