const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(color) {
  if (color.startsWith("#")) return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return color.match(/\d+/g).map(Number);
}

function calculateLuminance(color) {
  return parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * CHANNEL_WEIGHTS[index], 0);
}

/** Returns the WCAG contrast ratio of two colours, each `#RRGGBB` or `rgb(r, g, b)`. */
module.exports = function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};
