import Search from "lucide-react-native/icons/search";
import Input from "../form/Input";

const MAX_QUERY_LENGTH = 80;

export default function VenueSearchInput(props) {
  return (
    <Input
      icon={Search}
      aria-label="Search venues"
      placeholder="Venue name"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    />
  );
}
