import { useEffect } from "react";
import { resetPlayer } from "../../services/playback";
import { subscribeToSignOut } from "../../stores/authStore";

/** Ends playback when the account signs out or the app unmounts. A guest's sign-in keeps it. */
export default function PlayerHost() {
  useEffect(() => {
    const unsubscribe = subscribeToSignOut(resetPlayer);
    return () => {
      unsubscribe();
      resetPlayer();
    };
  }, []);
  return null;
}
