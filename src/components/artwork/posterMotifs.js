import { Circle, G, Path, Rect } from "react-native-svg";

// Each motif draws on a 100 × 100 canvas. A wide frame crops it to about y = 25 to 75.

const BLACK_KEY_INDEXES = [0, 1, 3, 4, 5, 7, 8, 10];

function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index));
}

function drawSun(palette, getRandomNumber) {
  return (
    <Circle
      cx={getRandomNumber(28, 74)}
      cy={getRandomNumber(30, 42)}
      r={getRandomNumber(15, 23)}
      fill={palette.highlight}
    />
  );
}

function drawRecord(palette, getRandomNumber) {
  const center = { cx: getRandomNumber(36, 72), cy: getRandomNumber(34, 48) };
  const grooveSpacing = getRandomNumber(8, 12);
  return (
    <>
      {repeatShape(6, (index) => (
        <Circle
          key={index}
          {...center}
          r={26 + index * grooveSpacing}
          fill={palette.base}
          opacity={0.34}
        />
      ))}
      <Circle {...center} r={18} fill={palette.highlight} />
      <Circle {...center} r={getRandomNumber(4, 9)} fill={palette.deep} />
    </>
  );
}

function drawWaves(palette, getRandomNumber) {
  const startX = getRandomNumber(-50, 0);
  const amplitude = getRandomNumber(10, 20);
  const waveSpacing = getRandomNumber(5, 16);
  const buildWavePath = (index) =>
    `M${startX} ${52 + index * waveSpacing} q28 ${-amplitude} 56 0 t56 0 t56 0 V110 H${startX} Z`;
  return (
    <>
      {drawSun(palette, getRandomNumber)}
      {repeatShape(Math.ceil(50 / waveSpacing), (index) => (
        <Path
          key={index}
          d={buildWavePath(index)}
          fill={index % 2 ? palette.deep : palette.base}
          opacity={index % 2 ? 0.55 : 1}
        />
      ))}
    </>
  );
}

function drawEqualizer(palette, getRandomNumber) {
  const barCount = Math.floor(getRandomNumber(6, 10));
  const columnWidth = 100 / barCount;
  return (
    <>
      {drawSun(palette, getRandomNumber)}
      {repeatShape(barCount, (index) => (
        <Rect
          key={index}
          x={columnWidth * (index + 0.12)}
          y={getRandomNumber(34, 72)}
          width={columnWidth * 0.76}
          height={80}
          rx={columnWidth * 0.38}
          fill={palette.base}
        />
      ))}
    </>
  );
}

function drawRays(palette, getRandomNumber) {
  const origin = `${getRandomNumber(30, 72)} ${getRandomNumber(34, 52)}`;
  const rayCount = Math.floor(getRandomNumber(8, 14));
  const halfWidth = 190 / rayCount;
  return (
    <G transform={`translate(${origin}) rotate(${getRandomNumber(0, 45)})`}>
      {repeatShape(rayCount, (index) => (
        <Path
          key={index}
          d={`M0 0 L120 ${-halfWidth} V${halfWidth} Z`}
          transform={`rotate(${(360 * index) / rayCount})`}
          fill={palette.base}
        />
      ))}
      <Circle r={21} fill={palette.deep} />
      <Circle r={16} fill={palette.highlight} />
    </G>
  );
}

function drawMountains(palette, getRandomNumber) {
  return (
    <>
      {drawSun(palette, getRandomNumber)}
      {[18, 84, 50].map((centerX, index) => {
        const peak = `${centerX + getRandomNumber(-10, 10)} ${getRandomNumber(34, 46) + index * 8}`;
        return (
          <G key={centerX}>
            <Path d={`M${peak} l60 70 h-120 Z`} fill={palette.base} />
            <Path d={`M${peak} l60 70 h-50 Z`} fill={palette.deep} opacity={0.45} />
          </G>
        );
      })}
    </>
  );
}

function drawStrings(palette, getRandomNumber) {
  const origin = `${getRandomNumber(38, 68)} ${getRandomNumber(36, 50)}`;
  return (
    <G transform={`translate(${origin}) rotate(${getRandomNumber(-65, 65)})`}>
      <Circle cy={34} r={62} fill={palette.base} opacity={0.5} />
      <Circle cy={14} r={46} fill={palette.base} />
      <Circle r={22} fill={palette.deep} stroke={palette.highlight} strokeWidth={5} />
      {repeatShape(6, (index) => (
        <Rect
          key={index}
          x={-13 + index * 5}
          y={-100}
          width={0.6 + index * 0.16}
          height={200}
          fill={palette.highlight}
          opacity={0.8}
        />
      ))}
    </G>
  );
}

function drawBandShell(palette, getRandomNumber) {
  const center = { cx: getRandomNumber(36, 66), cy: getRandomNumber(52, 58) };
  const archWidth = getRandomNumber(8, 12);
  return (
    <>
      {repeatShape(4, (index) => (
        <Circle
          key={index}
          {...center}
          r={32 + index * archWidth}
          fill={palette.base}
          opacity={0.42}
        />
      ))}
      <Circle {...center} r={23} fill={palette.highlight} />
      <Rect y={center.cy} width={100} height={50} fill={palette.deep} />
      {repeatShape(5, (index) => (
        <Rect
          key={index}
          x={center.cx - 30 - index * 9}
          y={center.cy + 4 + index * 9}
          width={60 + index * 18}
          height={5}
          rx={2.5}
          fill={palette.base}
        />
      ))}
    </>
  );
}

function drawKeyboard(palette, getRandomNumber) {
  const origin = `${getRandomNumber(36, 64)} ${getRandomNumber(48, 54)}`;
  return (
    <>
      {drawSun(palette, getRandomNumber)}
      <G transform={`translate(${origin}) rotate(${getRandomNumber(-24, 24)}) translate(-90 0)`}>
        <Rect width={180} height={90} fill={palette.deep} />
        {repeatShape(12, (index) => (
          <Rect key={index} x={index * 15} width={14} height={90} fill={palette.base} />
        ))}
        {BLACK_KEY_INDEXES.map((index) => (
          <Rect
            key={index}
            x={index * 15 + 10}
            y={-0.2}
            width={9}
            height={26}
            rx={1}
            fill={palette.deep}
          />
        ))}
      </G>
    </>
  );
}

function drawSpotlights(palette, getRandomNumber) {
  const centerX = getRandomNumber(36, 64);
  const centerY = getRandomNumber(36, 44);
  return (
    <G transform={`translate(${centerX} ${centerY})`}>
      {[-44, 0, 44].map((lampX) => (
        <Path
          key={lampX}
          d={`M${lampX} -52 L${-lampX + getRandomNumber(22, 40)} 66 h-62 Z`}
          fill={palette.base}
          opacity={0.6}
        />
      ))}
      <G transform={`rotate(${getRandomNumber(-20, 20)})`}>
        <Rect x={-9} y={-16} width={18} height={30} rx={9} fill={palette.highlight} />
        <Path
          d="M-9 -6 h7 M-9 -1 h7 M-9 4 h7 M2 -6 h7 M2 -1 h7 M2 4 h7"
          stroke={palette.deep}
          strokeWidth={1.6}
        />
        <Path
          d="M-14 2 v3 a14 14 0 0 0 28 0 v-3 M0 19 V80"
          fill="none"
          stroke={palette.deep}
          strokeWidth={3}
        />
      </G>
    </G>
  );
}

function drawSpeaker(palette, getRandomNumber) {
  const center = { cx: getRandomNumber(34, 68), cy: getRandomNumber(36, 48) };
  const dotsPerRing = Math.floor(getRandomNumber(14, 22));
  return (
    <>
      {[24, 34, 47, 64, 86].map((radius) => {
        const dotSpacing = (2 * Math.PI * radius) / dotsPerRing;
        return (
          <Circle
            key={radius}
            {...center}
            r={radius}
            fill="none"
            stroke={palette.base}
            strokeWidth={radius / 4.2}
            strokeLinecap="round"
            strokeDasharray={[0.1, dotSpacing - 0.1]}
          />
        );
      })}
      <Circle {...center} r={16} fill={palette.highlight} />
    </>
  );
}

export const POSTER_MOTIFS = [
  drawRecord,
  drawWaves,
  drawEqualizer,
  drawRays,
  drawMountains,
  drawStrings,
  drawBandShell,
  drawKeyboard,
  drawSpotlights,
  drawSpeaker,
];
