import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useForm, useWatch } from "react-hook-form";
import createFakeLocation from "../../../dev/fakes/createFakeLocation";
import FakeMapView from "../../../tests/support/adapters/FakeMapView";
import { pressButton } from "../../../tests/support/interactions";
import { setUpStubServer } from "../../../tests/support/servers";
import { AdapterContext } from "../../adapters/AdapterContext";
import queryClient from "../../lib/queryClient";
import { useToastStore } from "../../stores/toastStore";
import MapPointField from "./MapPointField";
import TimeZoneField from "./TimeZoneField";

const BADAJOZ = { lat: 38.88, lng: -6.97 };
const SAVED_VALUES = { point: BADAJOZ, timeZone: "Europe/Lisbon" };

const server = setUpStubServer();

beforeEach(() => {
  const items = ["Europe/Madrid", "Europe/Lisbon"].map((timeZone) =>
    server.buildFixture("PlaceResponse", { timeZone }),
  );
  server.setResponse("GET /places/time-zones", { items });
});

function PointForm({ defaultValues }) {
  const { control } = useForm({ defaultValues });
  const point = useWatch({ control, name: "point" });
  return (
    <>
      <MapPointField control={control} name="point" label="Map point" />
      <TimeZoneField control={control} name="timeZone" point={point} />
    </>
  );
}

function renderForm({
  defaultValues = { point: null, timeZone: null },
  position = BADAJOZ,
  permission,
} = {}) {
  render(
    <AdapterContext
      value={{ MapView: FakeMapView, location: createFakeLocation({ position, permission }) }}
    >
      <QueryClientProvider client={queryClient}>
        <PointForm defaultValues={defaultValues} />
      </QueryClientProvider>
    </AdapterContext>,
    { wrapper: NavigationContainer },
  );
}

test("the user's position sets the point and its nearest time zone", async () => {
  renderForm();

  await pressButton("Use my location");

  expect(await screen.findByRole("radio", { name: /Madrid/, checked: true })).toBeOnTheScreen();
});

test("an approximate position opens the map instead of setting the point", async () => {
  renderForm({ position: { ...BADAJOZ, accuracyMeters: 2000 } });

  await pressButton("Use my location");

  expect(await screen.findByRole("button", { name: "Use this location" })).toBeOnTheScreen();
  expect(screen.queryByText("Time zone")).not.toBeOnTheScreen();
});

test("blocked location access offers the phone's settings", async () => {
  renderForm({ permission: "blocked" });

  await pressButton("Use my location");

  await waitFor(() => expect(useToastStore.getState().toast?.action?.label).toBe("Settings"));
});

test("a saved time zone is kept although another is nearer", async () => {
  renderForm({ defaultValues: SAVED_VALUES });

  await screen.findByRole("radio", { name: /Madrid/ });

  expect(screen.getByRole("radio", { name: /Lisbon/ })).toBeChecked();
});

test("moving the point selects the nearest time zone again", async () => {
  renderForm({ defaultValues: SAVED_VALUES });

  await pressButton("Choose on map");
  fireEvent(screen.getAllByTestId("map").at(-1), "moveEnd", { lat: 38.9, lng: -6.3, zoom: 15 });
  await pressButton("Use this location");

  expect(await screen.findByRole("radio", { name: /Madrid/, checked: true })).toBeOnTheScreen();
});
