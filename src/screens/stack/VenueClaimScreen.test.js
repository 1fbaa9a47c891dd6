import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pressBack, pressButton } from "../../../tests/support/interactions";
import { PERMISSION_RESPONSES } from "../../../tests/support/native/expoModules";
import { imagePickerModule, setPickedFile } from "../../../tests/support/native/filePickers";
import { renderApp } from "../../../tests/support/renderApp";
import { SAMPLE_PDF } from "../../../tests/support/sampleFiles";
import { setUpStubServer } from "../../../tests/support/servers";

const VENUE_ID = "5bb82081-a80c-4bd3-9be0-c6109e08f74d";
const SUBMIT_ROUTE = "POST /venues/{venue_id}/claims";
const server = setUpStubServer();

function setVenue(claimStatus, allowedActions = []) {
  const claim = server.buildFixture("ClaimResponse", {
    proofUrl: "/claims/1/proof",
    proofMediaType: "application/pdf",
  });
  const venue = { id: VENUE_ID, claim, claimStatus, allowedActions };
  server.setResponse("GET /me/venues/{venue_id}", venue);
}

function openClaim(claimStatus, allowedActions) {
  setVenue(claimStatus, allowedActions);
  return renderApp({ token: server.token, path: `venues/${VENUE_ID}/claim` });
}

async function chooseProof() {
  setPickedFile(SAMPLE_PDF);
  await pressButton("Choose a document");
  await screen.findByText(SAMPLE_PDF.name);
}

async function submitProof() {
  await chooseProof();
  await pressButton("Send claim");
}

test("a claim without proof is not sent", async () => {
  await openClaim("unclaimed", ["claim"]);

  await pressButton("Send claim");

  expect(await screen.findByText("Add a document or a photo.")).toBeOnTheScreen();
  expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test("denied camera access leads to the phone's settings", async () => {
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.denied);
  await openClaim("unclaimed", ["claim"]);

  await pressButton("Take photo");
  await screen.findByText(/Allow camera access/);
  await pressButton("Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

describe("back from an edited form", () => {
  beforeEach(async () => {
    await openClaim("unclaimed", ["claim"]);
    await chooseProof();
    await pressBack();
  });

  test("keeps the input after Keep editing", async () => {
    await pressButton("Keep editing");

    expect(screen.getByText(SAMPLE_PDF.name)).toBeOnTheScreen();
  });

  test("leaves after Discard", async () => {
    await pressButton("Discard");

    expect(await screen.findByRole("tab", { name: "Map" })).toBeOnTheScreen();
  });
});

test("a refused upload keeps the chosen file", async () => {
  server.setRefusal(SUBMIT_ROUTE, 503, { code: "storage_unavailable", message: "Try later." });
  await openClaim("unclaimed", ["claim"]);

  await submitProof();

  await screen.findByText("Try later.");
  expect(screen.getByText(SAMPLE_PDF.name)).toBeOnTheScreen();
});

test("a venue that another account won in the meantime shows as claimed", async () => {
  server.setRefusal(SUBMIT_ROUTE, 409, { code: "venue_already_verified", message: "Verified." });
  await openClaim("unclaimed", ["claim"]);
  await screen.findByText("Verify your venue");
  setVenue("owned_by_other");

  await submitProof();

  expect(await screen.findByText("Already claimed")).toBeOnTheScreen();
});

test("withdrawing a pending claim returns to the form", async () => {
  await openClaim("pending");
  await pressButton("Withdraw claim");
  setVenue("unclaimed", ["claim"]);

  await pressButton("Withdraw");

  await screen.findByText("Send claim");
  expect(server.getRequests("DELETE /claims/{claim_id}")).toHaveLength(1);
});

test("leaving the screen deletes a downloaded proof", async () => {
  const { documentViewer } = await openClaim("pending");
  await pressButton("Open proof");
  await waitFor(() => expect(documentViewer.openDocument).toHaveBeenCalled());

  await pressButton("Back");

  await waitFor(() => expect(documentViewer.deleteDownloads).toHaveBeenCalled());
});

test("a pending claim locks the name in the editor", async () => {
  await openClaim("pending", ["edit"]);

  await pressButton(/Add a photo and your gear/);

  expect(await screen.findByLabelText("Venue name")).toHaveProp("readOnly", true);
});
