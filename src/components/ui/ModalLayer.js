import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors } from "../../constants/theme";
import ToastHost from "./ToastHost";

/** The native window and backdrop behind a Sheet or a Dialog. Android's back button closes it. */
export default function ModalLayer({ onClose, style, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.layer, style]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.backdrop },
});
