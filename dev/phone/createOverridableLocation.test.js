import createFakeLocation, { DOWNTOWN_AUSTIN } from "../fakes/createFakeLocation";
import createOverridableLocation from "./createOverridableLocation";

const LEEDS = { lat: 53.8, lng: -1.55 };

test("reports the phone's position by default", async () => {
  const location = createOverridableLocation(createFakeLocation({ position: LEEDS }));

  expect(await location.getCurrentPosition()).toMatchObject(LEEDS);
});

test("a watch ignores the phone once a fake position is set", async () => {
  const deviceLocation = createFakeLocation({ position: LEEDS });
  const location = createOverridableLocation(deviceLocation);
  const listener = jest.fn();
  await location.watchPosition(listener);

  location.setPosition(DOWNTOWN_AUSTIN);
  deviceLocation.setPosition(LEEDS);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining(DOWNTOWN_AUSTIN));
});
