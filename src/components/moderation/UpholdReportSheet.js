import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import useApiForm from "../../hooks/useApiForm";
import { useUpholdReportMutation } from "../../hooks/useReports";
import { showToast } from "../../stores/toastStore";
import FieldFrame from "../form/FieldFrame";
import FormSheet from "../form/FormSheet";
import ToggleRow from "../ui/ToggleRow";
import { MODERATION_ACTIONS } from "./moderationActions";

export default function UpholdReportSheet({ report, onClose }) {
  const upholdReport = useUpholdReportMutation();
  const form = useApiForm({
    defaultValues: { actions: [] },
    onSubmit: ({ actions }) => upholdReport.mutateAsync({ reportId: report.id, actions }),
    onSuccess() {
      showToast("Report upheld");
      onClose();
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "actions",
    rules: { required: "Choose at least one action." },
  });

  function setActionSelected(action, isSelected) {
    const otherActions = field.value.filter((item) => item !== action);
    field.onChange(isSelected ? [...otherActions, action] : otherActions);
  }

  return (
    <FormSheet
      form={form}
      title={`Act on this ${report.targetType}`}
      subtitle={report.contentTitle}
      submitLabel="Uphold report"
      submitVariant="danger"
      onClose={onClose}
    >
      <FieldFrame label="Actions" error={fieldState.error?.message} style={styles.actions}>
        {report.allowedActions.map((action) => {
          const { icon, title, describeConsequence } = MODERATION_ACTIONS[action];
          return (
            <ToggleRow
              key={action}
              icon={icon}
              tone="danger"
              title={title}
              subtitle={describeConsequence(report)}
              value={field.value.includes(action)}
              onChange={(isSelected) => setActionSelected(action, isSelected)}
            />
          );
        })}
      </FieldFrame>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 16 },
});
