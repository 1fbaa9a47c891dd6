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

const MAX_PIN_COUNT = 48;
const CLUSTER_RADIUS = 38;
const CLUSTER_RADIUS_GROWTH = 1.3;
// Pins this far outside the map are mounted too, so that a short pan reveals them at once.
const VIEWPORT_MARGIN = 80;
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

function clusterFeatures(features, zoom, radius) {
  // Supercluster has whole zoom levels only, so the radius is scaled to its level 0.
  const index = new Supercluster({ maxZoom: 0, extent: TILE_SIZE, radius: radius / 2 ** zoom });
  index.load(features);
  return index.getClusters(WORLD_BOUNDS, 0).map(({ geometry, properties }) => {
    if (!properties.cluster) return createPin(properties.gigs);
    const [lng, lat] = geometry.coordinates;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const gigs = leaves.flatMap((leaf) => leaf.properties.gigs);
    return createPin(gigs, { lat, lng });
  });
}

function isNearViewport(point, camera, size) {
  const { x, y } = projectPoint(point, camera, size);
  return Math.max(-x, -y, x - size.width, y - size.height) <= VIEWPORT_MARGIN;
}

/** Returns the pins in view. Clusters grow until at most MAX_PIN_COUNT pins hold all those gigs. */
export function buildPins(gigs, camera, size) {
  const features = groupGigs(gigs, getPointId).map((group) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [group[0].lng, group[0].lat] },
    properties: { gigs: group },
  }));
  // A pan changes the reported zoom slightly, which must not regroup the pins.
  const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;

  for (let radius = CLUSTER_RADIUS; ; radius *= CLUSTER_RADIUS_GROWTH) {
    const pins = clusterFeatures(features, zoom, radius).filter((pin) =>
      isNearViewport(pin.point, camera, size),
    );
    if (pins.length <= MAX_PIN_COUNT) return pins;
  }
}
