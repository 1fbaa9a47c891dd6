import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import { formatFee } from "../../utils/numberFormats";
import ProfileArtwork from "../artwork/ProfileArtwork";
import LateCancelPill from "../profile/LateCancelPill";
import Row from "../ui/Row";
import StyleTag from "../ui/StyleTag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ApplicationPills from "./ApplicationPills";
import { FIGURE_COLUMNS } from "./comparisonColumns";

const ARTWORK_SIZE = 44;
const ARTWORK_GAP = 10;

/** One band's figures. `children` show while the row is expanded. */
export default function ComparisonRow({ application, isExpanded, isLast, onPress, children }) {
  const hasArtwork = !useScreenSize().isNarrow;
  const { band, sharedStyle, closureReason, agreement, askingFee, currency } = application;

  return (
    <View style={[styles.row, isExpanded && styles.expandedRow, isLast && styles.lastRow]}>
      <Touchable aria-expanded={isExpanded} style={styles.summary} onPress={onPress}>
        <Row gap={0} style={styles.cells}>
          {hasArtwork && (
            <ProfileArtwork
              profile={band}
              size={ARTWORK_SIZE}
              isMuted={closureReason !== null}
              style={styles.artwork}
            />
          )}
          <View style={styles.name}>
            <Text variant="label" numberOfLines={isExpanded ? undefined : 2}>
              {band.name}
            </Text>
            <StyleTag styleId={sharedStyle} />
          </View>
          {FIGURE_COLUMNS.map((column) => (
            <FigureCell key={column.sort} column={column} application={application} />
          ))}
        </Row>
        <Row wraps gap={6} style={hasArtwork && styles.indented}>
          {application.state !== "sent" && <ApplicationPills application={application} />}
          {agreement && agreement.fee !== askingFee && (
            <Text variant="captionStrong">Negotiated to {formatFee(agreement.fee, currency)}</Text>
          )}
          <LateCancelPill profile={band} />
        </Row>
      </Touchable>
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}

function FigureCell({ column, application }) {
  const value = column.formatValue(application);
  const isBest = application.bestColumns.includes(column.sort);
  return (
    <View style={[styles.figure, { minWidth: column.minWidth }]}>
      <Text
        aria-label={`${column.name} ${value}`}
        variant="label"
        color={isBest ? colors.primary : undefined}
      >
        {value}
      </Text>
      {isBest && (
        <Text variant="captionStrong" color={colors.primary}>
          Best
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  expandedRow: { backgroundColor: colors.tint },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  summary: { gap: 4, padding: 12, paddingBottom: 10 },
  cells: { alignItems: "flex-start" },
  artwork: { marginRight: ARTWORK_GAP },
  name: { flex: 1, gap: 2 },
  figure: { alignItems: "flex-end", paddingLeft: 6 },
  indented: { marginLeft: ARTWORK_SIZE + ARTWORK_GAP },
  details: { gap: 12, padding: 12, paddingTop: 0 },
});
