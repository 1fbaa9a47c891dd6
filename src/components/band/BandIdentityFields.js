import Guitar from "lucide-react-native/icons/guitar";
import { MAX_BAND_STYLE_COUNT } from "../../constants/apiLimits";
import FormSection from "../form/FormSection";
import StylesField from "../form/StylesField";
import TextField from "../form/TextField";

const NAME_RULES = { validate: (name) => name.trim() !== "" || "Enter your band's name." };
const STYLE_RULES = { required: "Choose at least one style." };

export default function BandIdentityFields({ control, children }) {
  return (
    <FormSection icon={Guitar} title="Your band" subtitle="What fans and venues see">
      <TextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Band name"
        placeholder="Band or artist name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <StylesField
        control={control}
        name="styles"
        rules={STYLE_RULES}
        maxCount={MAX_BAND_STYLE_COUNT}
        label={`Styles (up to ${MAX_BAND_STYLE_COUNT})`}
        hint="Your first choice colours your poster."
      />
      {children}
    </FormSection>
  );
}
