import { getVenuePaletteId } from "../../utils/venueFormats";
import Artwork from "./Artwork";

export default function VenueArtwork({ venue, ...artworkProps }) {
  return (
    <Artwork
      seed={venue.id}
      styleId={getVenuePaletteId(venue.id)}
      photoUrl={venue.photoUrl}
      {...artworkProps}
    />
  );
}
