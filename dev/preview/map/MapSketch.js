import { memo } from "react";
import { fonts } from "../../../src/constants/theme";
import { getKmPerDp, projectPoint } from "../../../src/utils/mapProjection";
import StreetGrid from "./StreetGrid";
import austin from "./austinFeatures";
import generic from "./genericFeatures";
import palette from "./palette";

const AUSTIN_RADIUS_KM = 80;
const MIN_TILE_SIZE = 400;

/** Draws a sketch of Austin, or invented scenery anywhere else, over a street grid. */
export default memo(function MapSketch({ camera, size }) {
  const origin = projectPoint(austin.ORIGIN, camera, size);
  const dpPerKm = 1 / getKmPerDp({ ...austin.ORIGIN, zoom: camera.zoom });
  const originDistance = Math.hypot(origin.x - size.width / 2, origin.y - size.height / 2);

  return (
    <svg aria-hidden width={size.width} height={size.height} display="block">
      <rect width="100%" height="100%" fill={palette.land} />
      <StreetGrid origin={origin} dpPerKm={dpPerKm} />
      {originDistance / dpPerKm < AUSTIN_RADIUS_KM ? (
        <Scenery features={austin} origin={origin} dpPerKm={dpPerKm} zoom={camera.zoom} />
      ) : (
        <TiledScenery origin={origin} dpPerKm={dpPerKm} zoom={camera.zoom} size={size} />
      )}
    </svg>
  );
});

/** Returns the positions, on one axis, of the tiles that cover 0 to `length`. */
function listTilePositions(originPosition, tileSize, length) {
  const firstPosition = originPosition - Math.ceil(originPosition / tileSize) * tileSize;
  const tileCount = Math.ceil((length - firstPosition) / tileSize);
  return Array.from({ length: tileCount }, (_, index) => firstPosition + index * tileSize);
}

function TiledScenery({ origin, dpPerKm, zoom, size }) {
  const stepCount = Math.max(0, Math.ceil(Math.log2(MIN_TILE_SIZE / generic.TILE_KM / dpPerKm)));
  const scale = { dpPerKm: dpPerKm * 2 ** stepCount, zoom: zoom + stepCount };
  const tileSize = generic.TILE_KM * scale.dpPerKm;

  return listTilePositions(origin.y, tileSize, size.height).map((y) =>
    listTilePositions(origin.x, tileSize, size.width).map((x, index) => (
      <Scenery key={index} features={generic} origin={{ x, y }} {...scale} />
    )),
  );
}

function Scenery({ features, origin, dpPerKm, zoom }) {
  const getStrokeWidth = (widthKm, minimumDp) => Math.max(widthKm, minimumDp / dpPerKm);
  const riverWidth = getStrokeWidth(0.2, Math.max(2, (zoom - 7) * 2.2));
  const highwayWidth = getStrokeWidth(0.03, Math.max(1.5, (zoom - 6) * 0.7));
  const highways = features.HIGHWAYS.join("");
  const labels = features.LABELS.filter(([, , , minimumZoom]) => zoom >= minimumZoom);

  return (
    <g transform={`translate(${origin.x} ${origin.y})`}>
      <g transform={`scale(${dpPerKm})`} fill="none" strokeLinejoin="round">
        <g stroke={palette.park}>
          <path d={features.PARKS.join("")} fill={palette.park} strokeWidth={highwayWidth * 2} />
          <path d={features.RIVER} strokeWidth={riverWidth * 1.9} />
        </g>
        <g stroke={palette.water}>
          <path d={features.CREEKS.join("")} strokeWidth={riverWidth / 6} />
          <path d={features.LAKES.join("")} fill={palette.water} strokeWidth={0} />
          <path d={features.RIVER} strokeWidth={riverWidth} />
        </g>
        <path d={highways} stroke={palette.highwayEdge} strokeWidth={highwayWidth + 2 / dpPerKm} />
        <path d={highways} stroke={palette.highway} strokeWidth={highwayWidth} />
      </g>
      {labels.map(([name, x, y]) => (
        <text key={name} x={x * dpPerKm} y={y * dpPerKm} style={LABEL_STYLE}>
          {name}
        </text>
      ))}
    </g>
  );
}

const LABEL_STYLE = {
  fontFamily: fonts.extraBold,
  fontSize: 8.5,
  letterSpacing: 1.1,
  textAnchor: "middle",
  textTransform: "uppercase",
  fill: palette.label,
  stroke: palette.land,
  strokeWidth: 2.5,
  strokeLinejoin: "round",
  paintOrder: "stroke",
};
