import { create } from "zustand";

export const usePositionStore = create(() => ({
  isPermissionGranted: false,
  /** @type {import("../adapters/deviceLocation").Position | null} */
  position: null,
}));

export function setPosition(position) {
  usePositionStore.setState({ position });
}

/** @param {import("../adapters/deviceLocation").Permission} permission */
export function setLocationPermission(permission) {
  usePositionStore.setState({ isPermissionGranted: permission === "granted" });
  if (permission !== "granted") setPosition(null);
}
