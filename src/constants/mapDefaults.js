/** Shown until there is a position or a chosen area. */
export const WORLD_CAMERA = { lat: 38, lng: -50, zoom: 3 };

export const STREET_ZOOM = 15.5;

export const CAMERA_ANIMATION_MS = 400;

/** Every pin has landed this long after the first one starts to drop. */
export const PIN_DROP_TOTAL_MS = 1400;

/** The gig card sheet covers at most this fraction of the map. */
export const MAX_SHEET_HEIGHT_RATIO = 0.42;

/** The fill is faint because the radar is drawn above the pins. */
export const RADAR_COLORS = { fill: "rgba(5, 150, 105, 0.08)", edge: "rgba(5, 150, 105, 0.4)" };
