import { getVenuePaletteId } from "../../utils/venueFormats";
import Artwork from "./Artwork";

/** The picture of a band or a venue. Only a band has `styles`. */
export default function ProfileArtwork({ profile: { id, styles, photoUrl }, ...artworkProps }) {
  const styleId = styles?.[0] ?? getVenuePaletteId(id);
  return <Artwork seed={id} styleId={styleId} photoUrl={photoUrl} {...artworkProps} />;
}
