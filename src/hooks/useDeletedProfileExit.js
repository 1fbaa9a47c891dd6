import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** An editor unmounts its form while `isDeleted`, so that leaving asks about no unsaved changes. */
export default function useDeletedProfileExit() {
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) navigation.popTo("Tabs", { screen: "Bookings" });
  }, [isDeleted, navigation]);

  return { isDeleted, exitEditor: () => setIsDeleted(true) };
}
