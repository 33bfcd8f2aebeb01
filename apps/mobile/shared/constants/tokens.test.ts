import { colorTokens } from './tokens';

const { background, card, input, ink, brand, green, amber, red, unknown } = colorTokens;

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

test.each([
  [ink.secondary, input],
  [ink.placeholder, input],
  [ink.inverse, brand.action],
  [ink.inverse, red.dot],
  [brand.action, background],
  [brand.action, green.fill],
  [brand.accent, brand.dark],
  [brand.dark, brand.tint],
  [red.text, card],
  ...[green, amber, red, unknown].map(({ text, fill }) => [text, fill]),
])('text in %s on %s has a contrast of at least 4.5', (textColor, fillColor) => {
  const luminances = [textColor, fillColor].map((color) => getLuminance(color) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
