import { getMusicStyle } from "../../constants/musicStyles";
import IconLabel from "./IconLabel";

export default function StyleTag({ styleId }) {
  const { icon, name, palette } = getMusicStyle(styleId);
  return <IconLabel icon={icon} label={name} color={palette.base} variant="captionStrong" />;
}
