export default {
  land: "#EBEEF2",
  building: "#E0E5EB",
  street: "#FFFFFF",
  highway: "#FFF6DA",
  highwayEdge: "#EBDFBA",
  park: "#CFE8D2",
  water: "#B5D9F2",
  label: "#6B788C",
};
