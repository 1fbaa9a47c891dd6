import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import { useIsBandOwner } from "../../hooks/useBands";
import useCurrentTime from "../../hooks/useCurrentTime";
import { getGigPhase } from "../../utils/gigTiming";
import ReportButton from "../report/ReportButton";
import IconButton from "../ui/IconButton";

/** A band's owner cannot report its gig, and can edit only a listing that has not ended. */
export default function EditOrReportGigButton({ gig }) {
  const navigation = useNavigation();
  const isOwner = useIsBandOwner(gig.bandId);
  const phase = getGigPhase(gig, useCurrentTime());

  if (!isOwner) {
    const target = { id: gig.id, name: `${gig.bandName} at ${gig.placeName}` };
    return <ReportButton targetType="gig" target={target} variant="floating" />;
  }
  if (gig.source !== "band" || phase === "cancelled" || phase === "past") return null;
  return (
    <IconButton
      icon={Pencil}
      label="Edit gig"
      variant="floating"
      onPress={() => navigation.navigate("GigEditor", { bandId: gig.bandId, gigId: gig.id })}
    />
  );
}
