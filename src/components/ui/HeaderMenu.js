import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import useRequireAccount from "../../hooks/useRequireAccount";
import IconButton from "./IconButton";
import Sheet from "./Sheet";

/**
 * A header button that opens a sheet of actions, for which a guest first signs in.
 * `children` is called with the function that closes the sheet.
 */
export default function HeaderMenu({ title, subtitle, children, ...buttonProps }) {
  const requireAccount = useRequireAccount();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        onPress={() => requireAccount(() => setIsOpen(true))}
        {...buttonProps}
      />
      {isOpen && (
        <Sheet title={title} subtitle={subtitle} onClose={closeMenu}>
          {children(closeMenu)}
        </Sheet>
      )}
    </>
  );
}
