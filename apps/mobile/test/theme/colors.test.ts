import { getColors } from '../../src/theme/colors';

/** Each text colour with the backgrounds that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'sheet', 'selectedSegment', 'insertWord', 'deleteWord'],
  mutedText: ['background', 'surface', 'sheet', 'track', 'insertLine', 'deleteLine'],
  background: ['text', 'mutedText'],
  accent: ['background', 'surface', 'sheet', 'accentTint'],
  accentText: ['accent'],
  insertText: ['surface', 'insertLine'],
  deleteText: ['surface', 'deleteLine'],
  successText: ['successTint'],
  warningText: ['background', 'surface', 'warningTint'],
  dangerText: ['background', 'surface', 'sheet', 'dangerTint'],
  dangerFillText: ['dangerFill'],
  matchText: ['match', 'currentMatch'],
};

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', 'greenRed'],
  ['light', 'blueOrange'],
  ['dark', 'greenRed'],
  ['dark', 'blueOrange'],
])('all text has a contrast of 4.5:1 in %s %s', (scheme, palette) => {
  const colors = getColors(scheme, palette);
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(colors[text], colors[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );
  expect(failingPairs).toEqual([]);
});
