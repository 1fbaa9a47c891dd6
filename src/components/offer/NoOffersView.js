import { useNavigation } from "@react-navigation/native";
import Banknote from "lucide-react-native/icons/banknote";
import Inbox from "lucide-react-native/icons/inbox";
import MapPin from "lucide-react-native/icons/map-pin";
import Music from "lucide-react-native/icons/music";
import { formatStyleNames } from "../../constants/musicStyles";
import { formatFee } from "../../utils/numberFormats";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import EmptyResultView from "../ui/EmptyResultView";
import DeclinedOffersLink from "./DeclinedOffersLink";

export default function NoOffersView({ band, isCompact }) {
  const navigation = useNavigation();
  return (
    <>
      <EmptyResultView
        icon={Inbox}
        isCompact={isCompact}
        title="No offers right now"
        message="We'll tell you when a venue publishes a date that fits these settings."
      />
      <Card>
        <DetailRow icon={Music} title={formatStyleNames(band.styles)} subtitle="Your styles" />
        <DetailRow
          icon={MapPin}
          title={`Within ${band.radiusKm} km`}
          subtitle={`From your home area in ${band.town}`}
        />
        <DetailRow
          icon={Banknote}
          title={`${formatFee(band.minFee, band.currency)} or more`}
          subtitle="Only you see your minimum fee"
        />
        <Button
          label="Change settings"
          variant="secondary"
          onPress={() => navigation.navigate("BandEditor", { bandId: band.id, section: "offers" })}
        />
      </Card>
      <DeclinedOffersLink bandId={band.id} />
    </>
  );
}
