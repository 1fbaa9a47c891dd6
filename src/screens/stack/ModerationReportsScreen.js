import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import DismissReportDialog from "../../components/moderation/DismissReportDialog";
import ReportCard from "../../components/moderation/ReportCard";
import UpholdReportSheet from "../../components/moderation/UpholdReportSheet";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import Segments from "../../components/ui/Segments";
import { useModerationReportsQuery } from "../../hooks/useReports";

const STATE_OPTIONS = [
  { value: "open", label: "Waiting" },
  { value: "upheld", label: "Upheld" },
  { value: "dismissed", label: "Dismissed" },
];
const EMPTY_TEXTS = {
  open: { title: "No reports waiting", message: "We'll tell you when one comes in." },
  upheld: { title: "No upheld reports", message: "They stay here with the actions taken." },
  dismissed: { title: "No dismissed reports", message: "They stay here for reference." },
};

export default function ModerationReportsScreen() {
  const [state, setState] = useState("open");
  const [reportToDismiss, setReportToDismiss] = useState(null);
  const [reportToUphold, setReportToUphold] = useState(null);
  const query = useModerationReportsQuery(state);

  return (
    <Screen>
      <ScreenHeader title="Reports" subtitle="Moderation" />
      <PagedList
        query={query}
        header={<Segments options={STATE_OPTIONS} value={state} onChange={setState} />}
        emptyView={<EmptyResultView icon={Flag} {...EMPTY_TEXTS[state]} />}
        renderItem={({ item: report }) => (
          <ReportCard
            report={report}
            onDismiss={() => setReportToDismiss(report)}
            onUphold={() => setReportToUphold(report)}
          />
        )}
      />
      {reportToDismiss && (
        <DismissReportDialog report={reportToDismiss} onClose={() => setReportToDismiss(null)} />
      )}
      {reportToUphold && (
        <UpholdReportSheet report={reportToUphold} onClose={() => setReportToUphold(null)} />
      )}
    </Screen>
  );
}
