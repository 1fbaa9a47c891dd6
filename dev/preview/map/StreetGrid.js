import { useId } from "react";
import palette from "./palette";

const GRID_ANGLE_DEGREES = 17;
const CITY_BLOCK_KM = 0.11;
const MIN_BLOCK_SIZE = 16;
const BLOCKS_PER_TILE = 12;

// Paths on a tile of 120 × 120.
const AVENUES = "M2 0V120M44 0V120M80 0V120M0 2H120M0 38H120M0 84H120";
const STREETS = `M13 0V84M23 0V120M34 38V120M34 2V26M56 0V120M68 0V61M68 84V120M91 0V120M102 14V108
  M112 0V38M112 61V120M0 14H120M0 26H80M0 49H44M80 49H120M0 61H120M23 73H112M0 96H120M44 108H120
  M0 108H23M44 84L80 38`;
const SQUARES = "M24 15h9v10h-9ZM92 85h19v10h-19ZM3 62h9v21h-9Z";
const BUILDINGS = `M4 4h7v4h-7ZM15 4h6v8h-6ZM25 7h7v5h-7ZM36 4h6v8h-6ZM46 16h8v5h-8ZM58 4h8v8h-8Z
  M70 16h8v8h-8ZM82 4h7v6h-7ZM93 16h7v12h-7ZM104 22h6v14h-6ZM114 4h5v8h-5ZM4 28h7v8h-7ZM15 16h6v5h-6Z
  M26 28h15v7h-15ZM58 28h8v8h-8ZM82 28h7v8h-7ZM15 40h6v7h-6ZM25 51h7v8h-7ZM36 40h6v5h-6ZM46 41h8v12h-8Z
  M82 51h7v8h-7ZM93 40h7v7h-7ZM105 51h13v7h-13ZM15 64h6v13h-6ZM25 75h7v7h-7ZM36 63h6v8h-6ZM64 64h14v7h-14Z
  M82 75h7v7h-7ZM93 63h7v5h-7ZM104 63h6v8h-6ZM5 87h15v7h-15ZM36 86h6v8h-6ZM46 98h8v8h-8ZM58 86h8v5h-8Z
  M70 98h8v8h-8ZM82 110h7v8h-7ZM104 98h6v8h-6ZM25 99h7v14h-7ZM5 111h10v7h-10ZM58 110h8v8h-8Z`;

/** Streets that repeat everywhere. Zooming out doubles the blocks, so that they stay legible. */
export default function StreetGrid({ origin, dpPerKm }) {
  const patternId = useId();
  const trueBlockSize = CITY_BLOCK_KM * dpPerKm;
  const stepCount = Math.max(0, Math.ceil(Math.log2(MIN_BLOCK_SIZE / trueBlockSize)));
  const tileSize = trueBlockSize * 2 ** stepCount * BLOCKS_PER_TILE;
  const angle = (GRID_ANGLE_DEGREES * Math.PI) / 180;
  // SVG coordinates are 32-bit floats, so the offset is reduced to one tile far from the origin.
  const offsetX = (origin.x * Math.cos(angle) + origin.y * Math.sin(angle)) % tileSize;
  const offsetY = (origin.y * Math.cos(angle) - origin.x * Math.sin(angle)) % tileSize;
  const isStreetLevel = stepCount === 0;

  return (
    <>
      <pattern
        id={patternId}
        width={tileSize}
        height={tileSize}
        viewBox="0 0 120 120"
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(${GRID_ANGLE_DEGREES}) translate(${offsetX} ${offsetY})`}
      >
        {isStreetLevel && <path d={BUILDINGS} fill={palette.building} />}
        {isStreetLevel && <path d={SQUARES} fill={palette.park} />}
        <g fill="none" stroke={palette.street}>
          <path d={STREETS} strokeWidth={isStreetLevel ? 0.9 : 0.45} />
          <path d={AVENUES} strokeWidth={isStreetLevel ? 1.8 : 1.1} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
