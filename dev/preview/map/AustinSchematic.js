import { memo, useId } from "react";
import { fonts } from "../../../src/constants/theme";
import { getKmPerDp, projectPoint } from "../../../src/utils/mapProjection";
import * as austin from "./austinFeatures";

const PALETTE = {
  land: "#E9EDF1",
  street: "#FFFFFF",
  highwayEdge: "#DCE1E7",
  park: "#D0E7D2",
  water: "#BFDCF1",
  label: "#8B97A8",
};
const CITY_BLOCK_KM = 0.11;
const MIN_BLOCK_SIZE = 24;
const BLOCKS_PER_AVENUE = 4;

/** Draws Austin's river, parks and highways over a street grid that repeats everywhere. */
export default memo(function AustinSchematic({ camera, size }) {
  const origin = projectPoint(austin.ORIGIN, camera, size);
  const dpPerKm = 1 / getKmPerDp({ ...austin.ORIGIN, zoom: camera.zoom });
  const getStrokeWidth = (widthKm, minimumDp) => Math.max(widthKm, minimumDp / dpPerKm);
  const riverWidth = getStrokeWidth(0.2, Math.max(2, (camera.zoom - 7) * 2.6));
  const highwayWidth = getStrokeWidth(0.04, Math.max(2, (camera.zoom - 6) * 1.1));
  const labels = austin.LABELS.filter(([, , , minimumZoom]) => camera.zoom >= minimumZoom);

  return (
    <svg aria-hidden width={size.width} height={size.height} display="block">
      <rect width="100%" height="100%" fill={PALETTE.land} />
      <StreetGrid origin={origin} dpPerKm={dpPerKm} />
      <g
        transform={`translate(${origin.x} ${origin.y}) scale(${dpPerKm})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <g stroke={PALETTE.park}>
          <path d={austin.PARKS.join("")} fill={PALETTE.park} strokeWidth={highwayWidth} />
          <path d={austin.RIVER} strokeWidth={riverWidth * 1.9} />
        </g>
        <g stroke={PALETTE.water}>
          <path d={austin.CREEKS.join("")} strokeWidth={riverWidth / 6} />
          <path d={austin.LAKES.join("")} fill={PALETTE.water} strokeWidth={0} />
          <path d={austin.RIVER} strokeWidth={riverWidth} />
        </g>
        <path
          d={austin.HIGHWAYS.join("")}
          stroke={PALETTE.highwayEdge}
          strokeWidth={highwayWidth + 2 / dpPerKm}
        />
        <path d={austin.HIGHWAYS.join("")} stroke={PALETTE.street} strokeWidth={highwayWidth} />
      </g>
      {labels.map(([name, x, y]) => (
        <text key={name} x={origin.x + x * dpPerKm} y={origin.y + y * dpPerKm} style={LABEL_STYLE}>
          {name}
        </text>
      ))}
    </svg>
  );
});

/** Omits every second street at each step of zooming out, so that blocks keep a legible size. */
function StreetGrid({ origin, dpPerKm }) {
  const patternId = useId();
  const trueBlockSize = CITY_BLOCK_KM * dpPerKm;
  const stepCount = Math.max(0, Math.ceil(Math.log2(MIN_BLOCK_SIZE / trueBlockSize)));
  const tileSize = trueBlockSize * 2 ** stepCount * BLOCKS_PER_AVENUE;
  const angle = (austin.GRID_ANGLE_DEGREES * Math.PI) / 180;
  // SVG coordinates are 32-bit floats, so the offset is reduced to one tile far from Austin.
  const offsetX = (origin.x * Math.cos(angle) + origin.y * Math.sin(angle)) % tileSize;
  const offsetY = (origin.y * Math.cos(angle) - origin.x * Math.sin(angle)) % tileSize;

  return (
    <>
      <pattern
        id={patternId}
        width={tileSize}
        height={tileSize}
        viewBox="0 0 100 100"
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(${austin.GRID_ANGLE_DEGREES}) translate(${offsetX} ${offsetY})`}
        stroke={PALETTE.street}
      >
        <path d="M30 0V100M55 0V100M80 5V55M0 30H100M0 55H100M5 80H55" strokeWidth={1} />
        <path d="M5 0V100M0 5H100" strokeWidth={2.4} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

const LABEL_STYLE = {
  fontFamily: fonts.extraBold,
  fontSize: 8.5,
  letterSpacing: 1.1,
  textAnchor: "middle",
  textTransform: "uppercase",
  fill: PALETTE.label,
  stroke: PALETTE.land,
  strokeWidth: 2.5,
  strokeLinejoin: "round",
  paintOrder: "stroke",
};
