import Ban from "lucide-react-native/icons/ban";
import Guitar from "lucide-react-native/icons/guitar";
import Store from "lucide-react-native/icons/store";
import UnblockButton from "../../components/block/UnblockButton";
import Card from "../../components/ui/Card";
import DetailRow from "../../components/ui/DetailRow";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import Text from "../../components/ui/Text";
import { useBlocksQuery } from "../../hooks/useBlocks";
import { formatInstant } from "../../utils/dateFormats";

const PROFILE_ICONS = { band: Guitar, venue: Store };

export default function BlockedProfilesScreen() {
  const query = useBlocksQuery();
  return (
    <Screen>
      <ScreenHeader title="Blocked" subtitle="No messages, offers or applications" />
      <PagedList
        query={query}
        emptyView={
          <EmptyResultView
            icon={Ban}
            title="Nobody is blocked"
            message="You can block a band or venue from its profile, or from a negotiation."
          />
        }
        renderItem={({ item }) => <BlockCard block={item} />}
      />
    </Screen>
  );
}

function BlockCard({ block }) {
  return (
    <Card>
      <DetailRow
        icon={PROFILE_ICONS[block.profileType]}
        tone="neutral"
        title={
          <Text variant="subheading" numberOfLines={3}>
            {block.label}
          </Text>
        }
        subtitle={`Since ${formatInstant(block.createdAt, "dateWithYear")}`}
      >
        <UnblockButton key={block.id} block={block} />
      </DetailRow>
    </Card>
  );
}
