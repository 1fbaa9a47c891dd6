import { screen } from "@testing-library/react-native";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { createAccount } from "../support/realAccounts";
import { createBand } from "../support/realBands";
import { applyForSlot, publishSlot } from "../support/realSlots";
import { createVerifiedVenue } from "../support/realVenues";
import { renderApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();
let bandOwner;
let venueOwner;

beforeEach(async () => {
  bandOwner = await createAccount(server);
  venueOwner = await createAccount(server);
});

async function publishOffer({ venueFields, slotFields } = {}) {
  const venue = await createVerifiedVenue(server, venueOwner, venueFields);
  return publishSlot(venueOwner, venue, slotFields);
}

function openBookings() {
  return renderApp({ token: bandOwner.token, path: "bookings" });
}

test("acceptance check 5: a band with a 300 minimum sees a 350 slot and not a 200 slot", async () => {
  await createBand(bandOwner, { minFee: "300.00" });
  const { venue } = await publishOffer({ slotFields: { feeOffered: "350.00" } });
  await publishSlot(venueOwner, venue, { feeOffered: "200.00" });

  await openBookings();

  expect(await screen.findByText("$350")).toBeOnTheScreen();
  expect(screen.queryByText("$200")).not.toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Offers 1" })).toBeOnTheScreen();
});

test("acceptance check 6: 3 of 4 required rider items give a rider match of 75%", async () => {
  const gear = ["Drum kit", "Bass amp", "Guitar amp"];
  const riderItems = [...gear, "Theremin"].map((name) => ({
    name,
    category: "backline",
    required: true,
  }));
  await createBand(bandOwner, { riderItems });
  await publishOffer({ venueFields: { gear } });

  await openBookings();

  expect(await screen.findByText(/3\/4 items covered/)).toBeOnTheScreen();
  expect(screen.getByText(/75%/)).toBeOnTheScreen();
  expect(screen.getByText("Missing: Theremin")).toBeOnTheScreen();
});

test("an application in another currency keeps that currency and a decimal comma", async () => {
  await createBand(bandOwner, { currency: "EUR" });
  await publishOffer({ venueFields: { currency: "PLN" }, slotFields: { feeOffered: "800.00" } });
  await openBookings();
  await screen.findByText("Other currencies");

  await pressButton("Apply");
  await fillField("Asking fee", "1.250,50");
  await pressButton("Send application");
  await screen.findByText(/Application sent/);
  await pressControl("tab", "Applied");

  expect(await screen.findByText("PLN 1,250.50")).toBeOnTheScreen();
});

test("a decline can be undone", async () => {
  await createBand(bandOwner);
  await publishOffer();
  await openBookings();
  await pressButton("Decline");
  await screen.findByText("No offers right now");

  await pressButton("Undo");

  expect(await screen.findByText("$350")).toBeOnTheScreen();
});

test("a band withdraws its application", async () => {
  const band = await createBand(bandOwner);
  await applyForSlot(bandOwner, band, await publishOffer());
  await openBookings();
  await pressControl("tab", "Applied");

  await pressButton("Withdraw");
  await pressButton("Withdraw application");

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
});

test("an offer's notification opens that offer for the band that it matches", async () => {
  await createBand(bandOwner, { name: "Marlowe Quartet", styles: ["jazz"] });
  await createBand(bandOwner, { name: "Paper Lanterns" });
  await publishOffer();
  await openBookings();
  await screen.findByText("No offers right now");

  await pressButton("Inbox, 1 unread");
  await pressButton(/New offer from The Copper Heron/);
  await pressButton("Apply for this date");

  expect(await screen.findByText(/as Paper Lanterns/)).toBeOnTheScreen();
});
