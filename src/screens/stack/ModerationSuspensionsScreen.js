import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import LiftSuspensionDialog from "../../components/moderation/LiftSuspensionDialog";
import Card from "../../components/ui/Card";
import DetailRow from "../../components/ui/DetailRow";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import StatusPill from "../../components/ui/StatusPill";
import Text from "../../components/ui/Text";
import TextButton from "../../components/ui/TextButton";
import { getReportReasonName } from "../../constants/reportReasons";
import { useSuspensionsQuery } from "../../hooks/useReports";
import { formatInstantDateTime } from "../../utils/dateFormats";

export default function ModerationSuspensionsScreen() {
  const query = useSuspensionsQuery();
  const [userToRestore, setUserToRestore] = useState(null);

  return (
    <Screen>
      <ScreenHeader title="Suspended accounts" subtitle="Moderation" />
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        emptyView={
          <EmptyResultView
            icon={UserX}
            title="Nobody is suspended"
            message="A suspended account stays here until you lift its suspension."
          />
        }
        renderItem={({ item }) => (
          <SuspensionCard suspension={item} onLift={() => setUserToRestore(item.user)} />
        )}
      />
      {userToRestore && (
        <LiftSuspensionDialog user={userToRestore} onClose={() => setUserToRestore(null)} />
      )}
    </Screen>
  );
}

function SuspensionCard({ suspension: { user, reason, createdAt }, onLift }) {
  const name = user.state === "deleted" ? "Deleted account" : user.displayName;
  return (
    <Card>
      <DetailRow icon={UserX} tone="danger" title={name} subtitle={user.email}>
        <TextButton label="Lift" aria-label={`Lift the suspension of ${name}`} onPress={onLift} />
      </DetailRow>
      <Row wraps>
        <StatusPill label={getReportReasonName(reason)} tone="warning" />
        <Text variant="caption">Since {formatInstantDateTime(createdAt)}</Text>
      </Row>
    </Card>
  );
}
