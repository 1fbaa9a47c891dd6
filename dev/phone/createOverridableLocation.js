import createFakeLocation from "../fakes/createFakeLocation";

/** Reports the phone's location until the developer controls set a fake one. A reload undoes it. */
export default function createOverridableLocation(deviceLocation) {
  const fakeLocation = createFakeLocation();
  let activeSource = deviceLocation;

  return {
    getPermission: () => activeSource.getPermission(),
    requestPermission: () => activeSource.requestPermission(),
    getCurrentPosition: (options) => activeSource.getCurrentPosition(options),

    async watchPosition(listener) {
      const watches = await Promise.allSettled(
        [deviceLocation, fakeLocation].map((source) =>
          source.watchPosition((position) => source === activeSource && listener(position)),
        ),
      );
      return { remove: () => watches.forEach(({ value }) => value?.remove()) };
    },

    setPermission: fakeLocation.setPermission,
    setPosition(position) {
      activeSource = fakeLocation;
      fakeLocation.setPosition(position);
    },
  };
}
