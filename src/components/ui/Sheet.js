import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes } from "../../constants/theme";
import IconButton from "./IconButton";
import ModalLayer from "./ModalLayer";
import Row from "./Row";
import Text from "./Text";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

/** A modal bottom sheet, open while mounted. It fits its content unless `isFullHeight`. */
export default function Sheet({
  title,
  subtitle,
  isFullHeight = false,
  closesOnSwipe = true,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose={closesOnSwipe}
            enableContentPanningGesture={false}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={insets.top + 24}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + sizes.gutter }]}>
                <Row>
                  <View style={styles.titles}>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
                  </View>
                  <IconButton icon={X} label="Close" onPress={onClose} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: 16, paddingHorizontal: sizes.gutter },
  titles: { flex: 1 },
});
