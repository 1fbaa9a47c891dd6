import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { setPickedFile } from "../support/native/filePickers";
import { createAccount } from "../support/realAccounts";
import { createBand, uploadTrack } from "../support/realBands";
import { renderApp } from "../support/renderApp";
import { SAMPLE_AUDIO, SAMPLE_HEIC_PHOTO, SAMPLE_PDF } from "../support/sampleFiles";
import { setUpRealServer } from "../support/servers";

const DI_BOX = { category: "PA", name: "DI box", required: true, quantity: 1 };
const server = setUpRealServer();
let account;

beforeEach(async () => {
  account = await createAccount(server);
});

async function getSavedBand() {
  return (await account.api.get("/me/bands")).items[0];
}

async function openEditor(band, sectionLabel) {
  const adapters = await renderApp({ token: account.token, path: `band-editor/${band.id}` });
  await pressControl("tab", sectionLabel);
  return adapters;
}

async function saveChanges() {
  await pressButton("Save changes");
  await screen.findByText("Band saved");
  return getSavedBand();
}

describe("creating a band", () => {
  beforeEach(() => renderApp({ token: account.token, path: "band-editor" }));

  test("stores the typed profile and a starter rider", async () => {
    await fillField("Band name", "Søren & the <3 Club");
    await pressControl("checkbox", "Jazz");
    await pressButton("Use my location");
    fireEvent(screen.getByLabelText("How far you travel"), "valueChange", 12);
    await fillField("Minimum fee", "275,50");
    await pressButton("Currency");
    await fillField("Search currencies", "zloty");
    await pressControl("radio", "Polish Zloty");
    await pressButton("Solo");
    await pressButton("Create band");

    await screen.findByText("Your band is ready for offers");
    expect(await getSavedBand()).toMatchObject({
      name: "Søren & the <3 Club",
      styles: ["jazz"],
      town: "Austin",
      radiusKm: 100,
      minFee: "275.50",
      currency: "PLN",
      riderItems: expect.arrayContaining([DI_BOX]),
    });
  });

  test("names each missing field", async () => {
    await pressButton("Create band");

    expect(await screen.findByText("Enter your band's name.")).toBeOnTheScreen();
    expect(screen.getByText("Choose at least one style.")).toBeOnTheScreen();
    expect(screen.getByText("Choose where your band is based.")).toBeOnTheScreen();
  });
});

describe("the profile", () => {
  test("changes in two sections are saved together", async () => {
    await openEditor(await createBand(account), "Offers");

    await fillField("Minimum fee", "1.250,00");
    await pressControl("tab", "Profile");
    await fillField("Biography", "One van.");

    expect(await saveChanges()).toMatchObject({ minFee: "1250.00", biography: "One van." });
  });

  test("an invalid fee keeps its section open", async () => {
    await openEditor(await createBand(account), "Offers");
    await fillField("Minimum fee", "12,3,4");

    await pressControl("tab", "Rider");

    expect(await screen.findByText(/^Enter an amount/)).toBeOnTheScreen();
  });

  test("a refused field in a hidden section becomes visible", async () => {
    await openEditor(await createBand(account), "Offers");
    await fillField("Minimum fee", "9".repeat(14));
    await pressControl("tab", "Profile");
    await screen.findByLabelText("Biography");

    await pressButton("Save changes");

    expect(await screen.findByText("That amount is too large.")).toBeOnTheScreen();
  });

  test("a HEIC photo named licence.jpg is converted and saved", async () => {
    await openEditor(await createBand(account), "Profile");
    setPickedFile(SAMPLE_HEIC_PHOTO);

    await pressButton("Add a photo");

    await screen.findByText("Photo saved");
    expect((await getSavedBand()).photoUrl).toMatch(/\.jpg$/);
  });
});

describe("the rider", () => {
  test("takes catalogue items and typed items", async () => {
    await openEditor(await createBand(account), "Rider");

    await pressButton("Add gear");
    await fillField("Search or type gear", "direct box");
    await pressControl("checkbox", "DI box");
    await fillField("Search or type gear", "2 x wedges, theremin");
    await pressButton("Add as typed");
    await screen.findByText("3 items in your rider");
    await pressButton("Done");

    expect((await saveChanges()).riderItems).toEqual([
      DI_BOX,
      { category: "PA", name: "Wedges", required: true, quantity: 2 },
      { category: "backline", name: "Theremin", required: true, quantity: 1 },
    ]);
  });

  test("stores an item's quantity and required flag", async () => {
    await openEditor(await createBand(account, { riderItems: [DI_BOX] }), "Rider");

    await pressButton("Increase DI box");
    await pressControl("checkbox", "DI box is required");

    expect((await saveChanges()).riderItems).toEqual([{ ...DI_BOX, quantity: 2, required: false }]);
  });

  test("Undo restores a removed item", async () => {
    await openEditor(await createBand(account, { riderItems: [DI_BOX] }), "Rider");

    await pressButton("Remove DI box");
    await pressButton("Undo");

    expect(await screen.findByText("DI box")).toBeOnTheScreen();
  });

  test("Generate rider shares a PDF that includes unsaved changes", async () => {
    const { sharing } = await openEditor(await createBand(account), "Rider");

    await pressButton("DJ");
    await pressButton("Generate rider");

    await waitFor(() =>
      expect(sharing.sharePdf).toHaveBeenCalledWith({
        fileName: "Paper Lanterns rider.pdf",
        html: expect.stringContaining("DJ mixer"),
      }),
    );
  });
});

describe("tracks", () => {
  test("an uploaded track is listed with its style and duration", async () => {
    await openEditor(await createBand(account), "Tracks");
    setPickedFile(SAMPLE_AUDIO);

    await pressButton("Add a track");
    await pressControl("radio", "Rock");
    await pressButton("Upload track");

    expect(await screen.findByText("Rock · 0:03")).toBeOnTheScreen();
  });

  test("a file that is not audio is refused with its real format", async () => {
    await openEditor(await createBand(account), "Tracks");
    setPickedFile({ ...SAMPLE_AUDIO, content: SAMPLE_PDF.content });

    await pressButton("Add a track");
    await pressButton("Upload track");

    expect(await screen.findByText(/^PDF files aren't supported/)).toBeOnTheScreen();
  });

  test("replacing the file replaces its suggested title", async () => {
    await openEditor(await createBand(account), "Tracks");
    setPickedFile(SAMPLE_AUDIO);
    await pressButton("Add a track");
    setPickedFile({ ...SAMPLE_AUDIO, name: "Porch_Light.wav" });

    await pressButton("Replace");

    expect(await screen.findByDisplayValue("Porch Light")).toBeOnTheScreen();
  });

  test("a track is deleted after a confirmation", async () => {
    const band = await createBand(account);
    await uploadTrack(account, band);
    await openEditor(band, "Tracks");

    await pressButton("Delete Harbour Static");
    await pressButton("Delete track");

    expect(await screen.findByText("Tracks · 0 of 20")).toBeOnTheScreen();
  });
});
