import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../../constants/theme";
import useFocusedInputScroll from "../../hooks/useFocusedInputScroll";
import useLayoutSize from "../../hooks/useLayoutSize";
import IconButton from "./IconButton";
import ModalLayer from "./ModalLayer";
import Row from "./Row";
import SheetSurface from "./SheetSurface";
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
  const [containerSize, updateContainerSize] = useLayoutSize();
  const { scrollViewProps, contentProps } = useFocusedInputScroll();
  const topInset = insets.top + 8;
  // When the keyboard shrinks the container, the library ignores a move to position 0.
  const maxHeight = containerSize.height - topInset - 1;

  const header = (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );

  return (
    <ModalLayer onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container} onLayout={updateContainerSize}>
          <SheetSurface
            enablePanDownToClose={closesOnSwipe}
            enableContentPanningGesture={false}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            maxDynamicContentSize={maxHeight}
            topInset={topInset}
            onClose={onClose}
          >
            {/* Dynamic sizing measures only the scroll view, so only a full sheet pins its header. */}
            {isFullHeight && <View style={styles.pinnedHeader}>{header}</View>}
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
              <View
                style={[styles.content, { paddingBottom: insets.bottom + sizes.gutter }]}
                {...contentProps}
              >
                {!isFullHeight && header}
                {children}
              </View>
            </BottomSheetScrollView>
          </SheetSurface>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
  content: { gap: 16, paddingTop: 4, paddingHorizontal: sizes.gutter },
  header: { alignItems: "flex-start" },
  pinnedHeader: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 12 },
  titles: { flex: 1, alignSelf: "center" },
});
