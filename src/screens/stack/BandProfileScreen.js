import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import HeroScreen from "../../components/artwork/HeroScreen";
import BandProfileHeader from "../../components/band/BandProfileHeader";
import UpcomingGigList from "../../components/gig/UpcomingGigList";
import ReportOrBlockMenu from "../../components/report/ReportOrBlockMenu";
import IconButton from "../../components/ui/IconButton";
import { useBandProfileQuery, useIsBandOwner } from "../../hooks/useBands";
import useShareLink from "../../hooks/useShareLink";

export default function BandProfileScreen({ navigation, route }) {
  const { bandId } = route.params;
  const query = useBandProfileQuery(bandId);
  const isOwner = useIsBandOwner(bandId);
  const shareLink = useShareLink();
  const band = query.data;

  function shareBand() {
    shareLink({ message: `Hear ${band.name} on Earshot`, path: `bands/${band.id}` });
  }

  function openEditor() {
    // A second editor above the one that opened this profile would be overwritten by its save.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === "BandEditor") navigation.goBack();
    else navigation.navigate("BandEditor", { bandId });
  }

  const actions = (
    <>
      {isOwner ? (
        <IconButton icon={Pencil} label="Edit band" variant="floating" onPress={openEditor} />
      ) : (
        <ReportOrBlockMenu profileType="band" profile={band} />
      )}
      <IconButton icon={Share} label="Share" variant="floating" onPress={shareBand} />
    </>
  );

  return (
    <HeroScreen query={query} title={band?.name ?? "Band"} actions={actions}>
      {(scrollProps) => (
        <UpcomingGigList
          key={band.id}
          bandId={band.id}
          header={<BandProfileHeader band={band} />}
          {...scrollProps}
        />
      )}
    </HeroScreen>
  );
}
