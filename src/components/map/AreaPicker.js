import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { tones } from "../../constants/theme";
import { openPhoneSettings } from "../../services/externalApps";
import { searchPlace } from "../../stores/mapStore";
import AreaSearchSheet from "../place/AreaSearchSheet";
import DetailRow from "../ui/DetailRow";
import Notice from "../ui/Notice";
import TextButton from "../ui/TextButton";

/** Sets the map's area to a searched place or to the user's position. `nearMe` is a `useNearMe`. */
export default function AreaPicker({ area, nearMe, onClose }) {
  const { locationError } = nearMe;

  function closePicker() {
    nearMe.clearError();
    onClose();
  }

  function selectPlace(place) {
    closePicker();
    searchPlace(place);
  }

  function selectUserPosition() {
    closePicker();
    nearMe.searchNearMe();
  }

  return (
    <AreaSearchSheet
      title="Choose an area"
      origin={area}
      onSelect={selectPlace}
      onClose={closePicker}
    >
      {locationError && (
        <Notice
          tone="warning"
          icon={LocateOff}
          message={`${locationError.message} Search for a town or postcode instead.`}
        >
          {locationError.code === "permission_blocked" && (
            <TextButton label="Settings" color={tones.warning.text} onPress={openPhoneSettings} />
          )}
        </Notice>
      )}
      <DetailRow
        icon={LocateFixed}
        title="Use my location"
        subtitle="Gigs around where you are now"
        onPress={selectUserPosition}
      />
    </AreaSearchSheet>
  );
}
