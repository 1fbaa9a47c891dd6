export const DOWNTOWN_AUSTIN = { lat: 30.2672, lng: -97.7431 };
const DEFAULT_ACCURACY_METERS = 10;

/** Stands in for deviceLocation. With a null position, a request for a fix never settles. */
export default function createFakeLocation({
  position = DOWNTOWN_AUSTIN,
  permission = "granted",
} = {}) {
  const listeners = new Set();
  const buildFix = () => ({ accuracyMeters: DEFAULT_ACCURACY_METERS, ...position });

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getCurrentPosition: () => (position ? Promise.resolve(buildFix()) : new Promise(() => {})),

    async watchPosition(listener) {
      listeners.add(listener);
      if (position) listener(buildFix());
      return { remove: () => listeners.delete(listener) };
    },

    setPosition(nextPosition) {
      position = nextPosition;
      if (position) listeners.forEach((listener) => listener(buildFix()));
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
