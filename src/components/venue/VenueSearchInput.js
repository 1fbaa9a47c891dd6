import Search from "lucide-react-native/icons/search";
import { MAX_VENUE_QUERY_LENGTH } from "../../constants/apiLimits";
import Input from "../form/Input";

export default function VenueSearchInput(props) {
  return (
    <Input
      icon={Search}
      aria-label="Search venues"
      placeholder="Venue name"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_VENUE_QUERY_LENGTH}
      {...props}
    />
  );
}
