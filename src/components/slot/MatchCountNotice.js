import Radar from "lucide-react-native/icons/radar";
import { useMatchCountQuery } from "../../hooks/useSlots";
import { formatCount } from "../../utils/numberFormats";
import Notice from "../ui/Notice";

export default function MatchCountNotice({ venueId, styleIds }) {
  return <Notice icon={Radar} {...describeMatchCount(useMatchCountQuery(venueId, styleIds))} />;
}

function describeMatchCount({ data, isError }) {
  if (isError) return { tone: "neutral", message: "We couldn't count the matching bands." };
  if (!data) return { tone: "neutral", message: "Counting matching bands…" };
  if (data.bandCount === 0) {
    return {
      tone: "warning",
      title: "No bands match yet",
      message: "Add a style to reach more. Bands that join later still see this slot.",
    };
  }
  return {
    tone: "success",
    title: `${formatCount(data.bandCount, "band matches", "bands match")} by style and area`,
    message: "Each gets the offer if your fee meets its minimum.",
  };
}
