import { screen, waitFor } from "@testing-library/react-native";
import { buildAgreement, buildProposal } from "../../../tests/support/agreementFixtures";
import { fillField, pressButton } from "../../../tests/support/interactions";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const ACTIVE_FIELDS = {
  state: "active",
  allowedActions: ["message", "cancel"],
  cancelDeadline: "2090-05-11T02:00:00Z",
  bandSignedAtLocal: "2030-04-02T16:05:00",
  venueSignedAtLocal: "2030-04-01T09:30:00",
};
const server = setUpStubServer();

function openList() {
  return renderApp({ token: server.token, path: "agreements" });
}

async function openAgreement(overrides) {
  const agreement = buildAgreement(server, overrides);
  server.setResponse("GET /agreements", { items: [agreement] });
  server.setResponse("GET /agreements/{agreement_id}", agreement);
  const adapters = await openList();
  await pressButton(/^The Copper Heron/);
  return adapters;
}

async function exportPdfHtml(overrides) {
  const { sharing } = await openAgreement(overrides);
  await pressButton("Export PDF");
  await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled());
  return sharing.sharePdf.mock.calls[0][0].html;
}

test("an empty list says when agreements appear", async () => {
  server.setSwitches({ isEmpty: true });

  await openList();

  expect(await screen.findByText("No agreements yet")).toBeOnTheScreen();
});

test("both signature times are shown in venue time", async () => {
  await openAgreement(ACTIVE_FIELDS);

  expect(await screen.findByText("Signed Apr 2, 2030, 4:05 PM")).toBeOnTheScreen();
  expect(screen.getByText("Signed Apr 1, 2030, 9:30 AM")).toBeOnTheScreen();
});

test("replaced proposals stay on record", async () => {
  const counterProposal = buildProposal(server, { id: "second", version: 2, authorParty: "band" });

  await openAgreement({ proposals: [buildProposal(server, { fee: "500.00" }), counterProposal] });

  expect(await screen.findByText("2. From the band")).toBeOnTheScreen();
  expect(screen.getByText("$500")).toBeOnTheScreen();
});

test("cancelling before the deadline says that it leaves no mark", async () => {
  await openAgreement(ACTIVE_FIELDS);

  await pressButton("Cancel agreement");

  expect(await screen.findByText(/leaves no mark/)).toBeOnTheScreen();
});

test("cancelling after the deadline is not late when the notice is waived", async () => {
  await openAgreement({
    ...ACTIVE_FIELDS,
    cancelDeadline: "2020-05-11T02:00:00Z",
    isNoticeWaived: true,
  });

  await pressButton("Cancel agreement");

  expect(await screen.findByText("You don’t need to give notice")).toBeOnTheScreen();
});

test("a refused cancellation shows its cause and keeps the typed reason", async () => {
  const refusal = { code: "agreement_completed", message: "This gig has ended." };
  server.setRefusal("POST /agreements/{agreement_id}/cancel", 409, refusal);
  await openAgreement(ACTIVE_FIELDS);
  await pressButton("Cancel agreement");
  await fillField("Reason (optional)", "Our drummer is ill.");

  await pressButton("Cancel the gig");

  expect(await screen.findByText("This gig has ended.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Our drummer is ill.")).toBeOnTheScreen();
});

test("the PDF carries names as text", async () => {
  const band = server.buildFixture("BandSummary", { name: "Søren & the <3 Club" });

  expect(await exportPdfHtml({ ...ACTIVE_FIELDS, band })).toContain("Søren &amp; the &lt;3 Club");
});

test("the PDF of an unsigned agreement is marked as a draft", async () => {
  expect(await exportPdfHtml()).toContain("Draft: not yet signed by both sides");
});
