/** Shown until there is a position or a chosen area. */
export const WORLD_CAMERA = { lat: 38, lng: -50, zoom: 3 };

export const STREET_ZOOM = 15.5;

export const CAMERA_ANIMATION_MS = 400;
