import { useEffect, useState } from "react";

/** Returns the current time in milliseconds, and re-renders the caller every `intervalMs`. */
export default function useCurrentTime(intervalMs = 30_000) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return nowMs;
}
