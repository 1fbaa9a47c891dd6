const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** Every scene is captured on each display. The steps run on the first. */
const DISPLAYS = [
  { name: "390x844", width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { ...SMALL_PHONE, name: "320x568" },
];

/** For states with `showsContent`. */
const EXTRA_DISPLAYS = [
  { name: "430x932", width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { ...SMALL_PHONE, name: "320x568-large-text", textPercent: 130 },
];

/** For scenes with `isLong`, these show what the others leave below the fold. */
const TALL_DISPLAYS = [
  { ...SMALL_PHONE, name: "320-tall-large-text", height: 1700, textPercent: 130 },
  { ...DISPLAYS[0], name: "390-tall", height: 1700 },
];

module.exports = { DISPLAYS, EXTRA_DISPLAYS, TALL_DISPLAYS };
