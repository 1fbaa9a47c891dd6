import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { pressButton } from "../../../tests/support/interactions";
import { audioPlayerMock } from "../../../tests/support/native/audio";
import { setNetworkConnected } from "../../../tests/support/network";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const BAND_ID = "5b0c8a52-6f0e-4c56-9d55-0a4f6f1d2c11";
const PROFILE_ROUTE = "GET /bands/{band_id}";
const GIGS_ROUTE = "GET /bands/{band_id}/gigs";
const server = setUpStubServer();

function openProfile(fields) {
  server.setResponse(PROFILE_ROUTE, { id: BAND_ID, name: "Paper Lanterns", ...fields });
  return renderApp({ path: `bands/${BAND_ID}` });
}

function buildTracks(trackCount) {
  return Array.from({ length: trackCount }, (_, index) =>
    server.buildFixture("TrackResponse", {
      id: BAND_ID.replace(/.$/, index),
      title: `Track ${index}`,
      audioUrl: `/media/tracks/${index}.mp3`,
    }),
  );
}

test("a deep link shows the band to a guest", async () => {
  const fields = { town: "Leeds", biography: "One van.", followerCount: 1200 };
  await openProfile({ ...fields, styles: ["indie", "soul"] });

  for (const text of ["Leeds", "One van.", "1,200 followers", "Indie · Soul & funk"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [{ lateCancelCount: 0, agreementCount: 0 }, "No booking record yet"],
  [{ lateCancelCount: 0, agreementCount: 14 }, "No late cancellations"],
  [{ lateCancelCount: 1, agreementCount: 14 }, "1 late cancellation"],
])("the reliability mark for %j reads %s", async (counts, expectedText) => {
  await openProfile(counts);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a track beyond the first four plays after Show all", async () => {
  await openProfile({ tracks: buildTracks(6) });

  await pressButton("Show all 6 tracks");
  await pressButton("Play Track 5");

  const expectedSource = expect.objectContaining({ uri: `${server.url}/media/tracks/5.mp3` });
  await waitFor(() => expect(audioPlayerMock.replace).toHaveBeenCalledWith(expectedSource));
});

test("the expanded tracks stay expanded when the gigs load", async () => {
  server.setRefusal(GIGS_ROUTE, 429, { code: "rate_limited", message: "Try later." });
  await openProfile({ tracks: buildTracks(6) });
  await screen.findByText("The gigs didn't load");
  await pressButton("Show all 6 tracks");
  server.setResponse(GIGS_ROUTE, { items: [] });

  await pressButton("Try again");

  await screen.findByText("No gigs coming up");
  expect(screen.getByText("Track 5")).toBeOnTheScreen();
});

test("a pull refreshes the profile above the gigs", async () => {
  await openProfile({ town: "Leeds" });
  await screen.findByText("Leeds");
  server.setResponse(PROFILE_ROUTE, { id: BAND_ID, town: "York" });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("York")).toBeOnTheScreen();
});

test("Share sends the band's deep link", async () => {
  const { sharing } = await openProfile();

  await pressButton("Share");

  expect(sharing.shareLink).toHaveBeenCalledWith({
    message: "Hear Paper Lanterns on Earshot",
    url: `earshot://bands/${BAND_ID}`,
  });
});

test("a removed band shows the server's reason", async () => {
  const message = "We couldn't find that band.";
  server.setRefusal(PROFILE_ROUTE, 404, { code: "not_found", message });

  await renderApp({ path: `bands/${BAND_ID}` });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("a removed band offers the way back instead of a retry", async () => {
  server.setRefusal(PROFILE_ROUTE, 404, { code: "not_found", message: "Not found." });
  await renderApp({ path: `bands/${BAND_ID}` });

  await pressButton("Go back");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeOnTheScreen();
});

test("offline, the profile and its gig list share one banner", async () => {
  server.setSwitches({ isEmpty: true });
  await openProfile();
  await screen.findByText("No gigs coming up");

  setNetworkConnected(false);

  expect(screen.getAllByText(/^You're offline/)).toHaveLength(1);
});
