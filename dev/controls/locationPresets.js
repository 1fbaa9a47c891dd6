import { DOWNTOWN_AUSTIN } from "../fakes/createFakeLocation";

/** The demo's gig that is on now is 120 m from DOWNTOWN_AUSTIN. */
export const LOCATION_PRESETS = [
  { label: "At the gig", position: DOWNTOWN_AUSTIN },
  { label: "1 km away", position: { lat: 30.2771, lng: -97.7424 } },
  { label: "The Copper Heron", position: { lat: 30.2889, lng: -97.7156 } },
  { label: "Out of town", position: { lat: 30.11, lng: -97.52 } },
  { label: "Imprecise", position: { lat: 30.26, lng: -97.7424, accuracyMeters: 2000 } },
  { label: "No signal", position: null },
  { label: "Denied", position: null, permission: "blocked" },
];
