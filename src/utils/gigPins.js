import Supercluster from "supercluster";
import { projectPoint, TILE_SIZE } from "./mapProjection";

/**
 * @typedef {object} Pin The gigs at one point, or a cluster of the gigs at several.
 * @property {string} id
 * @property {import("./mapProjection").Point} point
 * @property {import("../lib/apiTypes").GigSummary[]} gigs
 * @property {{styleId: string, gigCount: number}[]} styleShares The most frequent style is first.
 * @property {boolean} isCluster
 */

const MAX_PIN_COUNT = 90;
const CLUSTER_RADIUS = 38;
const CLUSTER_RADIUS_GROWTH = 1.3;
// Pins this far outside the map are mounted too, so that a short pan reveals them at once.
const VIEWPORT_MARGIN = 60;
const WORLD_BOUNDS = [-180, -90, 180, 90];
const ZOOM_STEP = 0.25;

export function getPointId({ lat, lng }) {
  return `${lat},${lng}`;
}

function groupGigs(gigs, getKey) {
  const groups = new Map();
  for (const gig of gigs) {
    const key = getKey(gig);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(gig);
  }
  return [...groups.values()];
}

/** @returns {Pin} A cluster if `clusterPoint` is given, and otherwise a pin at the first gig. */
export function createPin(gigs, clusterPoint) {
  const [{ lat, lng }] = gigs;
  const styleShares = groupGigs(gigs, (gig) => gig.style)
    .map((group) => ({ styleId: group[0].style, gigCount: group.length }))
    .sort((first, second) => second.gigCount - first.gigCount);
  return {
    id: getPointId({ lat, lng }),
    point: clusterPoint ?? { lat, lng },
    gigs,
    styleShares,
    isCluster: Boolean(clusterPoint),
  };
}

function createCluster(gigs) {
  const calculateMean = (name) => gigs.reduce((sum, gig) => sum + gig[name], 0) / gigs.length;
  return createPin(gigs, { lat: calculateMean("lat"), lng: calculateMean("lng") });
}

function convertToFeature(pin) {
  const geometry = { type: "Point", coordinates: [pin.point.lng, pin.point.lat] };
  return { type: "Feature", geometry, properties: { pin } };
}

function mergeOverlappingPins(pins, zoom, radius) {
  // Supercluster has whole zoom levels only, so the radius is scaled to its level 0.
  const index = new Supercluster({ maxZoom: 0, extent: TILE_SIZE, radius: radius / 2 ** zoom });
  index.load(pins.map(convertToFeature));
  const mergedPins = index.getClusters(WORLD_BOUNDS, 0).map(({ properties }) => {
    if (!properties.cluster) return properties.pin;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return createCluster(leaves.flatMap((leaf) => leaf.properties.pin.gigs));
  });
  // A new cluster lies between its pins, where it can overlap another.
  return mergedPins.length < pins.length ? mergeOverlappingPins(mergedPins, zoom, radius) : pins;
}

function isNearViewport(point, camera, size) {
  const { x, y } = projectPoint(point, camera, size);
  return Math.max(-x, -y, x - size.width, y - size.height) <= VIEWPORT_MARGIN;
}

/** Returns the pins in view. Clusters grow until at most MAX_PIN_COUNT pins hold all those gigs. */
export function buildPins(gigs, camera, size) {
  const pointPins = groupGigs(gigs, getPointId).map((group) => createPin(group));
  // A pan changes the reported zoom slightly, which must not regroup the pins.
  const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;

  for (let radius = CLUSTER_RADIUS; ; radius *= CLUSTER_RADIUS_GROWTH) {
    const pins = mergeOverlappingPins(pointPins, zoom, radius).filter((pin) =>
      isNearViewport(pin.point, camera, size),
    );
    if (pins.length <= MAX_PIN_COUNT) return pins;
  }
}
