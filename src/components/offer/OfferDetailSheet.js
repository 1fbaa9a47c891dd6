import { useState } from "react";
import SlotDetailSheet from "../slot/SlotDetailSheet";
import Button from "../ui/Button";
import ApplySheet from "./ApplySheet";

export default function OfferDetailSheet({ offer, band, onClose }) {
  const [isApplying, setIsApplying] = useState(false);
  return (
    <SlotDetailSheet
      slot={offer.slot}
      bandId={band.id}
      distanceKm={offer.distanceKm}
      riderMatch={offer.riderMatch}
      onClose={onClose}
    >
      {!offer.isOwnVenue && (
        <Button label="Apply for this date" onPress={() => setIsApplying(true)} />
      )}
      {isApplying && <ApplySheet offer={offer} band={band} onClose={onClose} />}
    </SlotDetailSheet>
  );
}
