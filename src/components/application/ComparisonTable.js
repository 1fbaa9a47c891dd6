import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSlotApplicationsQuery } from "../../hooks/useApplications";
import ComparisonSkeleton from "../skeletons/ComparisonSkeleton";
import PagedList from "../ui/PagedList";
import Text from "../ui/Text";
import ApplicantDetails from "./ApplicantDetails";
import ComparisonHeader from "./ComparisonHeader";
import ComparisonRow from "./ComparisonRow";
import DecisionButtons from "./DecisionButtons";
import NoApplicationsView from "./NoApplicationsView";
import RejectApplicationDialog from "./RejectApplicationDialog";
import { DEFAULT_ORDER } from "./comparisonColumns";

const HEADER_ROW = { id: "column-headers" };

/** A slot's applications below `header`, sortable by column, with one row expanded at a time. */
export default function ComparisonTable({ slot, initialExpandedId, header, onRefresh }) {
  const [order, setOrder] = useState(DEFAULT_ORDER);
  const [expandedId, setExpandedId] = useState(initialExpandedId);
  const [applicationToReject, setApplicationToReject] = useState(null);
  const query = useSlotApplicationsQuery(slot.id, order);

  function renderRow({ item }) {
    if (item === HEADER_ROW) {
      return (
        <ComparisonHeader bandCount={slot.applicationCount} order={order} onChange={setOrder} />
      );
    }
    const isExpanded = item.id === expandedId;
    return (
      <ComparisonRow
        application={item}
        isExpanded={isExpanded}
        isLast={item === query.data.items.at(-1)}
        onPress={() => setExpandedId(isExpanded ? null : item.id)}
      >
        <ApplicantDetails application={item} />
        <DecisionButtons application={item} onReject={() => setApplicationToReject(item)} />
      </ComparisonRow>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        header={header}
        skeleton={<ComparisonSkeleton />}
        footer={
          <Text variant="caption" style={styles.hint}>
            Tap a band to hear it and see your options.
          </Text>
        }
        emptyView={<NoApplicationsView slot={slot} />}
        buildRows={(applications) => [HEADER_ROW, ...applications]}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        onRefresh={onRefresh}
      />
      {applicationToReject && (
        <RejectApplicationDialog
          application={applicationToReject}
          onClose={() => setApplicationToReject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 12, textAlign: "center" },
});
