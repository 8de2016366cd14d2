import {describe, expect, test} from 'vitest';
import {THEMES} from './themes';

function parseColor(hexColor) {
  return hexColor
    .slice(1)
    .match(/../g)
    .map(pair => parseInt(pair, 16) / 255);
}

// A translucent colour is composited over white, the worst case under white text.
function getLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = parseColor(hexColor);
  const linearize = channel => {
    const value = channel * alpha + 1 - alpha;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * linearize(red) +
    0.7152 * linearize(green) +
    0.0722 * linearize(blue)
  );
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minRatio, foregrounds, backgrounds) {
  return foregrounds
    .flatMap(foreground =>
      backgrounds.map(background => ({
        foreground,
        background,
        ratio: getContrastRatio(foreground, background),
      })),
    )
    .filter(pair => pair.ratio < minRatio);
}

test('the contrast formula gives the WCAG reference ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['dark', 'social'],
  ['dark', 'romantic'],
  ['light', 'social'],
  ['light', 'romantic'],
])('%s theme with the %s accent', (scheme, mode) => {
  const {colors, tones} = THEMES[scheme][mode];
  const toneColors = Object.values(tones);
  const unpressedSurfaces = [
    colors.background,
    colors.backgroundElevated,
    colors.surface,
    colors.surfaceRaised,
  ];
  const neutralSurfaces = [...unpressedSurfaces, colors.surfacePressed];

  test('text tokens reach 4.5:1 on every neutral and subtle background', () => {
    const foregrounds = [
      colors.textPrimary,
      colors.textSecondary,
      colors.textTertiary,
    ];
    const backgrounds = [
      ...neutralSurfaces,
      ...toneColors.map(tone => tone.subtle),
    ];
    expect(findPairsBelow(4.5, foregrounds, backgrounds)).toEqual([]);
  });

  test('each tone reaches 4.5:1 on every neutral background and its own subtle colour', () => {
    expect(
      toneColors.flatMap(tone =>
        findPairsBelow(4.5, [tone.text], [...neutralSurfaces, tone.subtle]),
      ),
    ).toEqual([]);
  });

  test('textOnFill reaches 4.5:1 on every fill and on the media overlay', () => {
    const fills = [
      colors.accentFill,
      colors.romanticFill,
      colors.dangerFill,
      colors.mediaOverlay,
    ];
    expect(findPairsBelow(4.5, [colors.textOnFill], fills)).toEqual([]);
  });

  test('borderControl reaches 3:1 on unpressed surfaces', () => {
    expect(
      findPairsBelow(3, [colors.borderControl], unpressedSurfaces),
    ).toEqual([]);
  });
});
