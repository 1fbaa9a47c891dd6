import { SAMPLE_AUDIO } from "./sampleFiles";

/** Creates a band in Austin for `account`, a result of `createAccount`. */
export function createBand(account, overrides) {
  return account.api.post("/bands", {
    name: "Paper Lanterns",
    styles: ["indie", "rock"],
    homeLat: 30.2672,
    homeLng: -97.7431,
    radiusKm: 50,
    minFee: "300.00",
    currency: "USD",
    ...overrides,
  });
}

export function uploadTrack(
  account,
  band,
  { title = "Harbour Static", style = band.styles[0] } = {},
) {
  const form = new FormData();
  form.append("title", title);
  form.append("style", style);
  form.append("audio", new Blob([SAMPLE_AUDIO.content]), SAMPLE_AUDIO.name);
  return account.api.post(`/bands/${band.id}/tracks`, form);
}
