/** Stands in for deviceCalendar. `events` maps each event's id to its details. */
export default function createFakeCalendar({ isPermissionGranted = true } = {}) {
  const events = new Map();
  let createdEventCount = 0;

  return {
    events,
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,

    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },

    async createEvent(details) {
      createdEventCount += 1;
      const id = String(createdEventCount);
      events.set(id, details);
      return id;
    },

    async listEvents(startDate, endDate) {
      return [...events]
        .filter(([, event]) => new Date(event.endsAt) > startDate)
        .filter(([, event]) => new Date(event.startsAt) < endDate)
        .map(([id, { notes }]) => ({
          id,
          notes,
          update: async (details) => events.set(id, details),
          remove: async () => events.delete(id),
        }));
    },
  };
}
