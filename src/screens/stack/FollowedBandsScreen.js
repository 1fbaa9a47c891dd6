import Heart from "lucide-react-native/icons/heart";
import BandFollowCard from "../../components/follow/BandFollowCard";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useFollowedBandsQuery } from "../../hooks/useFollows";

function renderBand({ item }) {
  const knownStatus = { isFollowing: true, followerCount: item.followerCount };
  return <BandFollowCard band={item} knownStatus={knownStatus} />;
}

export default function FollowedBandsScreen({ navigation }) {
  const query = useFollowedBandsQuery();
  return (
    <Screen>
      <ScreenHeader title="Followed bands" subtitle="We tell you when they add a gig" />
      <PagedList
        query={query}
        renderItem={renderBand}
        emptyView={
          <EmptyResultView
            icon={Heart}
            title="No bands yet"
            message="Follow a band you like, and you won't miss its next gig."
            action={{
              label: "Open the radio",
              onPress: () => navigation.popTo("Tabs", { screen: "Radio" }),
            }}
          />
        }
      />
    </Screen>
  );
}
