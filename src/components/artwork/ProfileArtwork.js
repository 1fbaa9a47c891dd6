import Artwork from "./Artwork";
import VenueArtwork from "./VenueArtwork";

/** The picture of a band or a venue. Only a band has `styles`. */
export default function ProfileArtwork({ profile, ...artworkProps }) {
  const { id, styles, photoUrl } = profile;
  if (!styles) return <VenueArtwork venue={profile} {...artworkProps} />;
  return <Artwork seed={id} styleId={styles[0]} photoUrl={photoUrl} {...artworkProps} />;
}
