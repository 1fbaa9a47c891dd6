import Handshake from "lucide-react-native/icons/handshake";
import Music from "lucide-react-native/icons/music";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useWatch } from "react-hook-form";
import { SLOT_RULES } from "../../validation/slotForm";
import CancelNoticeField from "../form/CancelNoticeField";
import FeeField from "../form/FeeField";
import FormSection from "../form/FormSection";
import StylesField from "../form/StylesField";
import TextField from "../form/TextField";
import MatchCountNotice from "./MatchCountNotice";

export default function SlotContentFields({ control, venueId, currency, areTermsFrozen = false }) {
  const styleIds = useWatch({ control, name: "styles" });
  return (
    <>
      <FormSection icon={Music} title="Who" subtitle="Bands nearby that share a style">
        <StylesField control={control} name="styles" rules={SLOT_RULES.styles} label="Styles" />
        {styleIds.length > 0 && <MatchCountNotice venueId={venueId} styleIds={styleIds} />}
      </FormSection>
      <FormSection icon={Handshake} title="Terms" subtitle="Earshot takes no commission">
        <FeeField
          control={control}
          name="feeOffered"
          label="Fee offered"
          hint="Never shown to the public. You pay the band directly."
          currency={currency}
          readOnly={areTermsFrozen}
        />
        <CancelNoticeField control={control} readOnly={areTermsFrozen} />
      </FormSection>
      <FormSection icon={NotebookPen} title="Details" subtitle="Optional">
        <TextField
          control={control}
          name="priceNote"
          label="Price for the audience"
          hint="Shown on the map once the gig is booked."
          placeholder="e.g. Free entry"
        />
        <TextField
          control={control}
          name="note"
          label="Note for bands"
          placeholder="Load-in, soundcheck, food and drink"
          multiline
        />
      </FormSection>
    </>
  );
}
