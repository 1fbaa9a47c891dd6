import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Music from "lucide-react-native/icons/music";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { useState } from "react";
import { formatStyleNames } from "../../constants/musicStyles";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import DisplayNameSheet from "./DisplayNameSheet";
import PreferredStylesSheet from "./PreferredStylesSheet";

/** Links to the user's history and followed bands, and edits their styles and name. */
export default function ListenerCard({ user }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card>
      <DetailRow
        icon={TicketCheck}
        title="Check-in history"
        subtitle="The gigs you've been to"
        onPress={() => navigation.navigate("CheckInHistory")}
      />
      <DetailRow
        icon={Heart}
        title="Followed bands"
        subtitle="Hear about their new gigs"
        onPress={() => navigation.navigate("FollowedBands")}
      />
      <DetailRow
        icon={Music}
        title="Styles you like"
        subtitle={formatStyleNames(user.preferredStyles) || "Pick some to tune your radio"}
        onPress={() => setOpenSheet("styles")}
      />
      <DetailRow
        icon={UserRoundPen}
        title="Display name"
        subtitle={user.displayName}
        onPress={() => setOpenSheet("name")}
      />
      {openSheet === "styles" && (
        <PreferredStylesSheet preferredStyles={user.preferredStyles} onClose={closeSheet} />
      )}
      {openSheet === "name" && (
        <DisplayNameSheet displayName={user.displayName} onClose={closeSheet} />
      )}
    </Card>
  );
}
