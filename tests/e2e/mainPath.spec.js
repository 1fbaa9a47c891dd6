const { addDays, lightFormat } = require("date-fns");
const {
  fillField,
  findControl,
  findText,
  pickDate,
  pressButton,
  pressControl,
  submitEmailedCode,
} = require("./support/actions");
const { expect, test } = require("./support/fixtures");

// Duluth is far from the demo scene, so the only gig there is the one that this test books.
const TOWN = "Duluth, Minnesota";
const VENUE_NAME = "The Lift Bridge";
const BAND_NAME = "Søren & the <3 Club";
const PROOF_FILE = {
  name: "lease.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7"),
};

async function signUp(page, { email, name, roleTitle }) {
  await submitEmailedCode(page, email);
  await fillField(page, "Your name", name);
  await pickDate(page, "Date of birth", "1990-03-14");
  await pressButton(page, "Create account");
  await pressControl(page, "switch", roleTitle);
  await pressButton(page, "Continue");
}

async function selectTown(page) {
  await fillField(page, "Town or postcode", TOWN.toLowerCase());
  await pressButton(page, new RegExp(`^${TOWN}`));
}

async function chooseMapPoint(page) {
  await pressButton(page, "Choose on map");
  await pressButton(page, "Search for a town");
  await selectTown(page);
  await pressButton(page, "Use this location");
}

async function claimNewVenue(page) {
  await pressButton(page, "Claim your venue");
  await pressButton(page, "Add a new venue");
  await fillField(page, "Venue name", VENUE_NAME);
  await fillField(page, "Address", "12 Canal Park Dr");
  await chooseMapPoint(page);
  await fillField(page, "Capacity", "150");
  await fillField(page, "Gear list", "PA, 2 x wedges, D.I.");
  await pressButton(page, "Add venue");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose a document/);
  await (await fileChooser).setFiles(PROOF_FILE);
  await findText(page, PROOF_FILE.name).waitFor();
  await pressButton(page, "Send claim");
  await pressButton(page, "Go to Bookings");
}

async function approveNewestClaim(page) {
  await submitEmailedCode(page, "moderator@example.com");
  await findText(page, "Waiting").waitFor();
  await expect(async () => {
    await findControl(page, "button", "Approve").last().scrollIntoViewIfNeeded();
    await expect(findText(page, VENUE_NAME)).toBeVisible({ timeout: 500 });
  }).toPass();
  const approveButton = findControl(page, "button", "Approve");
  const claimCard = page.locator("div", { hasText: VENUE_NAME, has: approveButton }).last();
  await claimCard.locator(approveButton).click();
  await pressButton(page, "Approve claim");
  await findText(page, VENUE_NAME).waitFor({ state: "detached" });
}

async function createBand(page) {
  await pressButton(page, "Set up your band");
  await fillField(page, "Band name", BAND_NAME);
  await pressControl(page, "checkbox", "Jazz");
  await chooseMapPoint(page);
  await fillField(page, "Minimum fee", "300");
  await pressButton(page, "Solo");
  await pressButton(page, "Create band");
}

async function publishSlot(page) {
  await pressButton(page, "Publish slot");
  await pickDate(page, "Date", lightFormat(addDays(new Date(), 21), "yyyy-MM-dd"));
  await pickDate(page, "Start time", "21:00");
  await pressControl(page, "checkbox", "Jazz");
  await fillField(page, "Fee offered", "350");
  await pressButton(page, "Publish slot");
}

async function signProposal(page) {
  await pressButton(page, "Accept and sign");
  await pressButton(page, "Sign");
}

test("an open date becomes a signed agreement and a pin on the guest map", async ({ openApp }) => {
  const venuePage = await openApp("/profile");
  const bandPage = await openApp("/profile");

  await test.step("a new user claims a venue and cannot publish yet", async () => {
    await signUp(venuePage, { email: "ana@example.com", name: "Ana", roleTitle: "I run a venue" });
    await claimNewVenue(venuePage);
    await expect(findControl(venuePage, "button", "Publish slot")).toBeDisabled();
  });

  await test.step("a moderator approves the claim and the venue publishes a slot", async () => {
    await approveNewestClaim(await openApp("/moderation/claims"));
    await publishSlot(venuePage);
  });

  await test.step("a new band sees the offer with its rider match and applies", async () => {
    await signUp(bandPage, {
      email: "soren@example.com",
      name: "Søren",
      roleTitle: "I play in a band",
    });
    await createBand(bandPage);
    await expect(findText(bandPage, /^\d\/\d items covered/)).toBeVisible();
    await pressButton(bandPage, "Apply");
    await pressButton(bandPage, "Send application");
  });

  await test.step("the venue opens a negotiation and both sign", async () => {
    await findText(venuePage, /9:00\sPM · \$350/).click();
    await pressButton(venuePage, new RegExp(BAND_NAME));
    await pressButton(venuePage, "Open negotiation");
    await signProposal(venuePage);
    await pressControl(bandPage, "tab", "Agreements");
    await pressButton(bandPage, new RegExp(VENUE_NAME));
    await signProposal(bandPage);
    await expect(findControl(bandPage, "button", "Show the gig")).toBeVisible();
  });

  await test.step("a guest finds the pin and opens the gig", async () => {
    const guestPage = await openApp();
    await pressButton(guestPage, /^Area: Austin/);
    await selectTown(guestPage);
    await pressButton(guestPage, `${BAND_NAME} at ${VENUE_NAME}, Jazz`);
    await findText(guestPage, BAND_NAME).click();
    await expect(findText(guestPage, /^12 Canal Park Dr/)).toBeVisible();
    await expect(findText(guestPage, /^9:00\sPM/)).toBeVisible();
  });
});
