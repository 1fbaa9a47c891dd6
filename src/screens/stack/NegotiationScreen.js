import MessageCircle from "lucide-react-native/icons/message-circle";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Thread from "../../components/negotiation/Thread";
import ThreadMenu from "../../components/negotiation/ThreadMenu";
import ThreadSkeleton from "../../components/skeletons/ThreadSkeleton";
import EmptyResultView from "../../components/ui/EmptyResultView";
import QueryView from "../../components/ui/QueryView";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useApplicationQuery } from "../../hooks/useApplications";
import { useTimelineQuery } from "../../hooks/useNegotiations";
import { combineQueries } from "../../lib/queryResults";
import { describeViewerRole, getOtherPartyName } from "../../utils/agreementText";
import { formatLocal } from "../../utils/dateFormats";

export default function NegotiationScreen({ navigation, route }) {
  const { applicationId } = route.params;
  const insets = useSafeAreaInsets();
  const applicationQuery = useApplicationQuery(applicationId);
  const timelineQuery = useTimelineQuery(applicationId);

  return (
    // The keyboard covers the home indicator, so the composer's bottom inset slides behind it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ThreadHeader application={applicationQuery.data} />
      <QueryView
        query={combineQueries([applicationQuery, timelineQuery], (application) => application)}
        skeleton={<ThreadSkeleton />}
      >
        {(application) =>
          application.agreement ? (
            <Thread key={application.id} application={application} timelineQuery={timelineQuery} />
          ) : (
            <EmptyResultView
              icon={MessageCircle}
              title="No negotiation"
              message="Messages and proposals appear here when the venue opens a negotiation."
              action={{
                label: "Go to Bookings",
                onPress: () => navigation.popTo("Tabs", { screen: "Bookings" }),
              }}
            />
          )
        }
      </QueryView>
    </KeyboardAvoidingView>
  );
}

function ThreadHeader({ application }) {
  const agreement = application?.agreement;
  if (!agreement) return <ScreenHeader title="Negotiation" />;
  return (
    <ScreenHeader
      title={getOtherPartyName(agreement)}
      subtitle={`${formatLocal(agreement.startsAtLocal, "shortDate")} · ${describeViewerRole(agreement)}`}
    >
      <ThreadMenu application={application} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
