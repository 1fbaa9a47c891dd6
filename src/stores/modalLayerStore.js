import { create } from "zustand";

export const useModalLayerStore = create(() => ({
  /** The `id` and the props of each open ModalLayer, in stacking order. */
  layers: [],
}));

/** Updates an open layer, or adds a new one on top. */
export function saveLayer(layer) {
  useModalLayerStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((openLayer) => (openLayer.id === layer.id ? layer : openLayer))
      : [...layers, layer],
  }));
}

export function removeLayer(layerId) {
  useModalLayerStore.setState(({ layers }) => ({
    layers: layers.filter(({ id }) => id !== layerId),
  }));
}
