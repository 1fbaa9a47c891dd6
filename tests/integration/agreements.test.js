import { screen, waitFor } from "@testing-library/react-native";
import { milliseconds } from "date-fns/milliseconds";
import { fillField, pressButton } from "../support/interactions";
import { createAccount } from "../support/realAccounts";
import { createNegotiation, createSignedAgreement, signAgreement } from "../support/realAgreements";
import { getAustinTime } from "../support/realGigs";
import { renderApp, restartApp, waitForRealtimeConnection } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();

test("acceptance check 8: after both parties sign, the gig is on the guest map and the slot is filled", async () => {
  const { bandAccount, venueAccount, application, slot } = await createNegotiation(server);
  const path = `negotiations/${application.id}`;

  await renderApp({ token: venueAccount.token, path });
  await pressButton("Accept and sign");
  await pressButton("Sign");
  await screen.findByText("You signed");
  await restartApp({ token: bandAccount.token, path });
  await pressButton("Accept and sign");
  await pressButton("Sign");
  await screen.findByText("It's booked");

  await restartApp();
  expect(await screen.findByRole("button", { name: /Paper Lanterns/ })).toBeOnTheScreen();
  await restartApp({ token: venueAccount.token, path: `slots/${slot.id}` });
  expect(await screen.findByText("Filled")).toBeOnTheScreen();
});

test("the second signature leads to the gig on the map, also beyond the next 30 days", async () => {
  const startsAtLocal = getAustinTime(milliseconds({ days: 60 }));
  const { bandAccount, venueAccount, application } = await createNegotiation(server, {
    startsAtLocal,
    priceNote: "$12 at the door",
  });
  await signAgreement(venueAccount, application);
  await renderApp({ token: bandAccount.token, path: `negotiations/${application.id}` });
  await pressButton("Accept and sign");
  await pressButton("Sign");

  await pressButton("Show the gig");

  expect(await screen.findByText("$12 at the door")).toBeOnTheScreen();
});

test("a counter-proposal that arrives during the confirmation is not signed", async () => {
  const { bandAccount, venueAccount, application } = await createNegotiation(server);
  await renderApp({ token: bandAccount.token, path: `negotiations/${application.id}` });
  await pressButton("Accept and sign");
  await venueAccount.api.post("/proposals", { ...application.latestProposal, fee: "100.00" });
  await screen.findByText("$100");

  await pressButton("Sign");

  expect(await screen.findByText(/^The terms have changed/)).toBeOnTheScreen();
  const agreement = await bandAccount.api.get(`/agreements/${application.agreement.id}`);
  expect(agreement.bandSignedAt).toBeNull();
});

test("acceptance check 9: cancelling 3 days ahead with 7 days' notice is late, and planners get a push", async () => {
  const startsAtLocal = getAustinTime(milliseconds({ days: 3 }));
  const { bandAccount, agreement } = await createSignedAgreement(server, {
    startsAtLocal,
    cancelNoticeDays: 7,
  });
  const fanAccount = await createAccount(server);
  await fanAccount.api.post("/plans", { gigId: agreement.gigId });
  const { pushService } = await renderApp({ token: fanAccount.token, path: "plans" });
  await waitForRealtimeConnection();

  const { lateCancel } = await bandAccount.api.post(`/agreements/${agreement.id}/cancel`);

  expect(lateCancel).toBe(true);
  await waitFor(() =>
    expect(pushService.sentNotifications).toMatchObject([
      { type: "gig_cancelled", gigId: agreement.gigId },
    ]),
  );
});

test("a late cancellation is announced beforehand and shows on the band's profile", async () => {
  const startsAtLocal = getAustinTime(milliseconds({ days: 3 }));
  const { bandAccount, agreement } = await createSignedAgreement(server, { startsAtLocal });
  await renderApp({ token: bandAccount.token, path: `agreements/${agreement.id}` });
  await pressButton("Cancel agreement");
  await screen.findByText("This is a late cancellation");

  await fillField("Reason (optional)", "Our drummer is ill.");
  await pressButton("Cancel the gig");

  await screen.findByText("Cancelled late");
  await pressButton(/^Paper Lanterns/);
  expect(await screen.findByText("1 late cancellation")).toBeOnTheScreen();
});

test("after the band cancels, the venue reopens the date in one action", async () => {
  const { bandAccount, venueAccount, agreement } = await createSignedAgreement(server);
  await bandAccount.api.post(`/agreements/${agreement.id}/cancel`);
  await renderApp({ token: venueAccount.token, path: `agreements/${agreement.id}` });

  await pressButton("Reopen this date");

  await screen.findByText("The date is open for applications again.");
  const { items } = await venueAccount.api.get(`/venues/${agreement.venueId}/slots`);
  expect(items).toContainEqual(
    expect.objectContaining({ state: "open", startsAt: agreement.startsAt }),
  );
});
