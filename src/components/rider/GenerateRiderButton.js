import FileText from "lucide-react-native/icons/file-text";
import useSharePdfMutation from "../../hooks/useSharePdfMutation";
import { getRiderDocument } from "../../services/bandApi";
import { buildRiderPdf } from "../../utils/riderDocument";
import Button from "../ui/Button";

/**
 * Shares the saved rider of `bandId` as a PDF, checked against `venueId` if given. The editor passes
 * `getDraft` instead, so that the PDF includes unsaved changes.
 */
export default function GenerateRiderButton({ bandId, venueId, getDraft, style }) {
  const sharePdf = useSharePdfMutation(async () =>
    buildRiderPdf(getDraft ? getDraft() : await getRiderDocument(bandId, venueId)),
  );
  return (
    <Button
      label="Generate rider"
      icon={FileText}
      variant="secondary"
      isBusy={sharePdf.isPending}
      style={style}
      onPress={() => sharePdf.mutate()}
    />
  );
}
