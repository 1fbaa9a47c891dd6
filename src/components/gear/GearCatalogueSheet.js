import Search from "lucide-react-native/icons/search";
import Input from "../form/Input";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import GearCataloguePicker from "./GearCataloguePicker";

/** A searchable GearCataloguePicker in a sheet. `children` follow the tiles. */
export default function GearCatalogueSheet({
  title,
  subtitle,
  searchLabel = "Search gear",
  searchText,
  onSearchTextChange,
  isSelected,
  onToggle,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} subtitle={subtitle} isFullHeight onClose={onClose}>
      <Input
        icon={Search}
        aria-label={searchLabel}
        placeholder={searchLabel}
        autoCorrect={false}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <GearCataloguePicker searchText={searchText} isSelected={isSelected} onToggle={onToggle} />
      {children}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
