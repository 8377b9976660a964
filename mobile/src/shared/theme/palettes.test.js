import { dark, light } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colours) {
  const [dimmer, brighter] = colours.map(luminance).sort((a, b) => a - b);
  return (brighter + 0.05) / (dimmer + 0.05);
}

test.each([light, dark])('text has a contrast of 4.5 (dark: $dark)', ({ colors, ...theme }) => {
  const tones = Object.values(theme.tones);
  const inks = [colors.text, colors.secondary, ...tones.map((tone) => tone.text)];
  const solids = [...theme.gradient, ...tones.map((tone) => tone.solid)];
  const pairs = [
    ...inks.flatMap((ink) => [colors.page, colors.card].map((ground) => [ink, ground])),
    ...tones.map((tone) => [tone.text, tone.tint]),
    ...solids.map((solid) => [colors.onSolid, solid]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
