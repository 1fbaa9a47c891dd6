import { formatCompactCount, formatFee } from "../../utils/numberFormats";

/** The first press on a column sorts it in the `descending` direction given here: best first. */
export const NAME_COLUMN = { sort: "bandName", descending: false, name: "name" };

export const FIGURE_COLUMNS = [
  {
    sort: "askingFee",
    descending: false,
    label: "Fee",
    name: "asking fee",
    minWidth: 48,
    formatValue: ({ askingFee, currency }) => formatFee(askingFee, currency),
  },
  {
    sort: "riderMatchPct",
    descending: true,
    label: "Rider",
    name: "rider match",
    minWidth: 56,
    formatValue: ({ riderMatchPct }) => `${riderMatchPct}%`,
  },
  {
    sort: "followerCount",
    descending: true,
    label: "Fans",
    name: "followers",
    minWidth: 50,
    formatValue: ({ band }) => formatCompactCount(band.followerCount),
  },
];

export const DEFAULT_ORDER = { sort: "riderMatchPct", descending: true };
