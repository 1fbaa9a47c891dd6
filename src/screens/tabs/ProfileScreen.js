import Settings from "lucide-react-native/icons/settings";
import AccountGate from "../../components/account/AccountGate";
import ListenerCard from "../../components/account/ListenerCard";
import RoleSection from "../../components/account/RoleSection";
import ModerationSection from "../../components/moderation/ModerationSection";
import BadgeGrid from "../../components/rank/BadgeGrid";
import BadgeIllustration from "../../components/rank/BadgeIllustration";
import RankCard from "../../components/rank/RankCard";
import RankSkeleton from "../../components/skeletons/RankSkeleton";
import IconButton from "../../components/ui/IconButton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import ScreenScrollView from "../../components/ui/ScreenScrollView";
import SectionLabel from "../../components/ui/SectionLabel";
import { useCurrentUserQuery } from "../../hooks/useAccount";
import { useProgressQuery } from "../../hooks/useCheckIns";
import { combineQueries } from "../../lib/queryResults";

export default function ProfileScreen({ navigation }) {
  return (
    <Screen>
      <ScreenHeader isTab title="Profile">
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </ScreenHeader>
      <AccountGate
        illustration={<BadgeIllustration />}
        title="Make every gig count"
        message="Sign in to check in at gigs, earn badges and follow the bands you love."
      >
        <AccountProfile />
      </AccountGate>
    </Screen>
  );
}

function AccountProfile() {
  const userQuery = useCurrentUserQuery();
  const progressQuery = useProgressQuery();
  const query = combineQueries([userQuery, progressQuery], (user, progress) => ({
    user,
    progress,
  }));
  return (
    <QueryView query={query} skeleton={<RankSkeleton />}>
      {({ user, progress }) => (
        <ScreenScrollView onRefresh={query.refetch}>
          <RankCard displayName={user.displayName} progress={progress} />
          {user.roles.includes("moderator") && <ModerationSection />}
          <SectionLabel>Badges</SectionLabel>
          <BadgeGrid badges={progress.badges} />
          <RoleSection roles={user.roles} />
          <SectionLabel>About you</SectionLabel>
          <ListenerCard user={user} />
        </ScreenScrollView>
      )}
    </QueryView>
  );
}
