import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId } from "react";
import { Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors } from "../../constants/theme";
import { removeLayer, saveLayer, useModalLayerStore } from "../../stores/modalLayerStore";
import ToastHost from "./ToastHost";

/**
 * The window and backdrop behind a Sheet or a Dialog. Android's back button closes the top layer.
 *
 * All open layers share the first one's native modal, because iOS drops a presentation or a
 * dismissal that overlaps another. An upper layer's `children` therefore update one render late,
 * so the state of a controlled text input must be inside them.
 */
export default function ModalLayer(props) {
  // A native modal would also cover a screen that a link or a notification opens.
  return useIsFocused() && <OpenLayer {...props} />;
}

function OpenLayer({ onClose, style, children }) {
  const id = useId();
  const isFirstLayer = useModalLayerStore(({ layers }) => layers[0]?.id === id);
  const layer = { id, onClose, style, children };

  useEffect(() => saveLayer(layer));
  useEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  return isFirstLayer && <LayerWindow firstLayer={layer} />;
}

function LayerWindow({ firstLayer }) {
  const [, ...upperLayers] = useModalLayerStore((state) => state.layers);
  const layers = [firstLayer, ...upperLayers];
  const topLayer = layers.at(-1);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={topLayer.onClose}
    >
      <GestureHandlerRootView>
        {layers.map(({ id, onClose, style, children }) => (
          <View
            key={id}
            aria-hidden={id !== topLayer.id}
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.layer, style]}
            onAccessibilityEscape={onClose}
          >
            <Pressable
              role="button"
              aria-label="Dismiss"
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
            {children}
          </View>
        ))}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.backdrop },
});
