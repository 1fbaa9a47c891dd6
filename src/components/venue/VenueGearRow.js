import Speaker from "lucide-react-native/icons/speaker";
import { useState } from "react";
import { formatCount } from "../../utils/numberFormats";
import DetailRow from "../ui/DetailRow";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import GearEntryLabel from "./GearEntryLabel";

/** Opens a venue's gear list in a sheet. */
export default function VenueGearRow({ venue: { name, gearEntries } }) {
  const [isOpen, setIsOpen] = useState(false);
  if (gearEntries.length === 0) {
    return <DetailRow icon={Speaker} tone="neutral" title="Gear" subtitle="Not listed yet" />;
  }

  return (
    <>
      <DetailRow
        icon={Speaker}
        title="Gear"
        subtitle={`${formatCount(gearEntries.length, "item")} for bands to use`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Gear" subtitle={name} onClose={() => setIsOpen(false)}>
          <Row wraps>
            {gearEntries.map((entry) => (
              <GearEntryLabel key={entry.text} entry={entry} />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
