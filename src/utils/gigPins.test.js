import * as fc from "fast-check";
import { buildPins } from "./gigPins";
import { fitCameraToRadius, projectPoint, translateCamera } from "./mapProjection";

const SIZE = { width: 430, height: 850 };
const CAMERA = { lat: 30.27, lng: -97.74, zoom: 12 };

function buildGig(offset, style = "rock", camera = CAMERA) {
  const { lat, lng } = translateCamera(camera, offset);
  return { lat, lng, style };
}

test("gigs at one point share a pin that takes their most frequent style", () => {
  const gigs = ["folk", "rock", "rock"].map((style) => buildGig({}, style));

  expect(buildPins(gigs, CAMERA, SIZE)).toMatchObject([
    { gigs, isCluster: false, styleShares: [{ styleId: "rock" }, { styleId: "folk" }] },
  ]);
});

test("overlapping pins form a cluster", () => {
  const gigs = [buildGig({ x: 0 }), buildGig({ x: 20 })];

  expect(buildPins(gigs, CAMERA, SIZE)).toMatchObject([{ gigs, isCluster: true }]);
});

test("a cluster absorbs a pin that it comes to overlap", () => {
  const gigs = [0, 30, 45].map((x) => buildGig({ x }));

  expect(buildPins(gigs, CAMERA, SIZE)).toHaveLength(1);
});

test("a cluster splits when the map zooms in", () => {
  const gigs = [buildGig({ x: 0 }), buildGig({ x: 20 })];

  expect(buildPins(gigs, { ...CAMERA, zoom: CAMERA.zoom + 2 }, SIZE)).toHaveLength(2);
});

test("a gig across the antimeridian is in view", () => {
  const camera = { lat: -17, lng: 179.99, zoom: 12 };

  expect(buildPins([{ lat: -17, lng: -179.99, style: "rock" }], camera, SIZE)).toHaveLength(1);
});

test("a gig at the edge of a fitted radius is at the edge of the map", () => {
  const camera = fitCameraToRadius({ lat: 60, lng: 10 }, 10, SIZE.width);
  const tenKmEast = { lat: 60, lng: 10.18 };

  expect(projectPoint(tenKmEast, camera, SIZE).x).toBeCloseTo(SIZE.width, 0);
});

test("at most 150 pins hold every one of 2,000 gigs in view", () => {
  const offset = fc.record({
    x: fc.integer({ min: -200, max: 200 }),
    y: fc.integer({ min: -400, max: 400 }),
  });
  const offsets = fc.array(offset, { minLength: 2000, maxLength: 2000 });

  const property = fc.property(offsets, fc.integer({ min: 6, max: 17 }), (gigOffsets, zoom) => {
    const camera = { ...CAMERA, zoom };
    const gigs = gigOffsets.map((gigOffset) => buildGig(gigOffset, "rock", camera));

    const pins = buildPins(gigs, camera, SIZE);

    expect(pins.length).toBeLessThanOrEqual(150);
    expect(pins.flatMap((pin) => pin.gigs).length).toBe(gigs.length);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});
