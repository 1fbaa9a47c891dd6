import Music from "lucide-react-native/icons/music";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../adapters/AdapterContext";
import { colors } from "../../constants/theme";
import useLayoutSize from "../../hooks/useLayoutSize";
import PinShape, { PIN_HEIGHT_RATIO } from "../map/PinShape";

const PIN_SIZE = 40;

/** A map with a fixed pin whose tip marks the centre. `children` are centred below the pin. */
export default function CenterPinMap({ style, children, ...mapProps }) {
  const { MapView } = useAdapters();
  const [size, updateSize] = useLayoutSize();
  return (
    <View style={style} onLayout={updateSize}>
      <MapView size={size} {...mapProps} />
      <View style={styles.overlay}>{children}</View>
      <View style={[styles.overlay, styles.pinOverlay]}>
        <PinShape icon={Music} color={colors.primary} size={PIN_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  pinOverlay: { paddingBottom: PIN_SIZE * PIN_HEIGHT_RATIO },
});
