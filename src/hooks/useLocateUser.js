import { useAdapters } from "../adapters/AdapterContext";
import { setLocationPermission, setPosition } from "../stores/positionStore";

const POSITION_TIMEOUT_MS = 8000;
const PRECISE_POSITION_TIMEOUT_MS = 15_000;

const ERROR_MESSAGES = {
  permission_denied: "Earshot doesn't have permission to use your location.",
  permission_blocked: "Location is turned off for Earshot in your phone's settings.",
  position_unavailable: "We couldn't find your location.",
};

class LocationError extends Error {
  /** @param {keyof typeof ERROR_MESSAGES} code */
  constructor(code) {
    super(ERROR_MESSAGES[code]);
    this.name = "LocationError";
    this.code = code;
  }
}

function getPositionWithTimeout(location, isPrecise) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    const rejectAsUnavailable = () => reject(new LocationError("position_unavailable"));
    const timeoutMs = isPrecise ? PRECISE_POSITION_TIMEOUT_MS : POSITION_TIMEOUT_MS;
    timeoutId = setTimeout(rejectAsUnavailable, timeoutMs);
    location.getCurrentPosition({ isPrecise }).then(resolve, rejectAsUnavailable);
  }).finally(() => clearTimeout(timeoutId));
}

/** Returns a function that asks for permission and a fix. It rejects with a LocationError. */
export default function useLocateUser() {
  const { location } = useAdapters();

  return async function locateUser({ isPrecise = false } = {}) {
    const permission = await location.requestPermission();
    setLocationPermission(permission);
    if (permission !== "granted") throw new LocationError(`permission_${permission}`);

    const position = await getPositionWithTimeout(location, isPrecise);
    setPosition(position);
    return position;
  };
}
