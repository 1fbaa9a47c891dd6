import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState } from "react";
import { useSlotsQuery } from "../../hooks/useSlots";
import { formatLocal } from "../../utils/dateFormats";
import { insertSectionLabels } from "../../utils/sectionRows";
import EmptyResultView from "../ui/EmptyResultView";
import LoadErrorView from "../ui/LoadErrorView";
import PagedList from "../ui/PagedList";
import PeriodChips from "../ui/PeriodChips";
import SlotCard from "./SlotCard";

const EMPTY_STATES = {
  upcoming: {
    title: "No slots coming up",
    message: "A slot is an open date. Publish one, and bands that fit hear about it at once.",
  },
  past: { title: "No past slots", message: "Slots move here once their date has passed." },
};

function buildRows(slots) {
  return insertSectionLabels(slots, (slot) => formatLocal(slot.startsAtLocal, "monthYear"));
}

export default function SlotList({ venueId, header }) {
  const navigation = useNavigation();
  const [period, setPeriod] = useState("upcoming");
  const query = useSlotsQuery(venueId, period);
  const hasHeader = Boolean(header);
  const addAction = {
    label: "Publish slot",
    onPress: () => navigation.navigate("SlotEditor", { venueId }),
  };

  function renderRow({ item: slot }) {
    return (
      <SlotCard
        slot={slot}
        onPress={() => navigation.navigate("SlotApplications", { slotId: slot.id })}
      />
    );
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <PeriodChips period={period} onChange={setPeriod} addAction={addAction} />
        </>
      }
      errorView={<LoadErrorView query={query} isCompact={hasHeader} />}
      emptyView={
        <EmptyResultView icon={CalendarPlus} isCompact={hasHeader} {...EMPTY_STATES[period]} />
      }
      buildRows={buildRows}
      renderItem={renderRow}
    />
  );
}
