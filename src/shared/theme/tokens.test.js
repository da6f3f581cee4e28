import { darkTheme, lightTheme } from './tokens';

const WCAG_AA_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'danger', 'good', 'marginal', 'wait'].flatMap((text) =>
    ['page', 'card', 'hover'].map((background) => [text, background]),
  ),
  ['textOnTrack', 'track'],
  ['text', 'selectedTrack'],
  ['link', 'tint'],
  ['onButton', 'button'],
  ['onButton', 'dangerButton'],
  ['onInverse', 'inverse'],
  ['inverseLink', 'inverse'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(textColor, backgroundColor) {
  const luminances = [textColor, backgroundColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < WCAG_AA_CONTRAST;
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_name, colors) => {
  test('text colors meet WCAG AA on their backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(([text, background]) =>
      hasLowContrast(colors[text], colors[background]),
    );

    expect(failingPairs).toEqual([]);
  });

  test('tones meet WCAG AA', () => {
    const failingTones = Object.values(colors.tones).filter(({ text, background }) =>
      hasLowContrast(text, background),
    );

    expect(failingTones).toEqual([]);
  });
});
