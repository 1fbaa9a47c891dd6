import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { StyleSheet, TextInput } from "react-native";
import { MAX_MESSAGE_LENGTH } from "../../constants/apiLimits";
import { colors, fonts, sizes } from "../../constants/theme";
import { queueMessage } from "../../services/messageOutbox";
import { setDraft, useDraft } from "../../stores/draftStore";
import { formatCount } from "../../utils/numberFormats";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** The only subscriber to the draft, so that typing does not re-render the timeline. */
export default function Composer({ applicationId }) {
  const draft = useDraft(applicationId);
  const body = draft.trim();
  // The server counts code points. `maxLength` is not used because it truncates a paste silently.
  const excessLength = [...body].length - MAX_MESSAGE_LENGTH;
  const canSend = body !== "" && excessLength <= 0;

  function sendDraft() {
    queueMessage(applicationId, body);
    setDraft(applicationId, "");
  }

  return (
    <>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color={colors.danger}>
          The limit is {formatCount(MAX_MESSAGE_LENGTH, "character")}. Remove{" "}
          {formatCount(excessLength, "character")}.
        </Text>
      )}
      <Row style={styles.composer}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textBody}
          cursorColor={colors.primary}
          value={draft}
          style={[styles.input, draft === "" && styles.emptyInput]}
          onChangeText={(text) => setDraft(applicationId, text)}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color={colors.textInverse}
          disabled={!canSend}
          style={[styles.sendButton, !canSend && styles.disabled]}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: "flex-end" },
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: sizes.control / 2,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.fill,
    fontFamily: fonts.medium,
    fontSize: 16,
    textAlignVertical: "top",
    color: colors.textStrong,
  },
  // A multiline input can keep its grown height after its text is cleared.
  emptyInput: { height: sizes.control, paddingBottom: 0 },
  sendButton: { width: sizes.control, height: sizes.control, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
});
