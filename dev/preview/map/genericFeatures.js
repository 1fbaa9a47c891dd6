/** Invented scenery as SVG paths, in km. Its edges match, so that copies of it form a plane. */

const TILE_KM = 30;

const RIVER = "M0 19 C3 19 4 15 7 15.5 S10 21 13.5 20.5 S16 13 20 14 S25 19 30 19";

const CREEKS = [
  "M7 15.5 Q8 12 6.6 10 T7.4 5.6",
  "M20 14 Q21 11 23 10 T24.6 6",
  "M13.5 20.5 Q13 23.5 15 25 T17.6 27.4",
];

const LAKES = [
  "M7.4 5.8 q-1.8 -0.6 -1.2 -2 t2 -0.6 t1 1.6 t-1.8 1 Z",
  "M17.4 27.2 q1 -1.2 2.2 -0.4 t0 1.6 t-1.8 0.2 t-0.4 -1.4 Z",
];

const PARKS = [
  "M5.4 2 L10.6 2.6 L10 6.8 L5 6.2 Z",
  "M15 8 L17.4 8.7 L16.8 10.7 L14.4 10 Z",
  "M23.4 4.4 L26.8 5.4 L26 8 L22.6 7 Z",
  "M2 24 L4.6 24.8 L3.9 27.1 L1.3 26.3 Z",
  "M9.6 20 L13 21.6 L12.2 23.6 L9 22.4 Z",
  "M23.6 21.6 L25.6 22.2 L25.1 23.9 L23.1 23.3 Z",
  "M1.6 12 L3 12.4 L2.6 13.7 L1.2 13.3 Z",
  "M26.4 13 L28 13.5 L27.6 14.9 L26 14.4 Z",
];

const HIGHWAYS = [
  "M13 0 C13 6 11 9 12 14 S20 19 21 23 S13 26 13 30",
  "M0 9 C6 9 9 7.6 13 11 S24 9 30 9",
  "M28 0 C28 5 19 4 18.6 10 S7 17 6.4 24 S3 28 3 30 M3 0 C3 4 4.6 6 4 8.7",
  "M28 30 C28 26 26 25.4 21 23",
];

export default { TILE_KM, RIVER, CREEKS, LAKES, PARKS, HIGHWAYS, LABELS: [] };
