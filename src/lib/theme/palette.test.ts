import { ACCENTS, buildPalette, TONES } from './palette';

function luminance(rgb) {
  const [red, green, blue] = rgb.map(value => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function pairsUnder(least, pairs, palette) {
  return pairs.flatMap(([ink, fill]) => {
    const [dark, light] = [
      luminance(palette[ink]),
      luminance(palette[fill]),
    ].sort((a, b) => a - b);
    const ratio = (light + 0.05) / (dark + 0.05);
    return ratio < least ? [`${ink} on ${fill}: ${ratio.toFixed(2)}`] : [];
  });
}

const GROUNDS = [
  'background',
  'card',
  'muted',
  ...TONES.map(tone => `${tone}-soft`),
];
const INKS = ['foreground', 'muted-foreground', 'primary', ...TONES];
const TEXT_PAIRS = [
  ...INKS.flatMap(ink => GROUNDS.map(ground => [ink, ground])),
  ...TONES.flatMap(tone => [
    [tone, `${tone}-disc`],
    ['foreground', `${tone}-disc`],
    ['primary-foreground', tone],
  ]),
  ['primary-foreground', 'primary'],
  ['destructive-foreground', 'destructive'],
  ['background', 'foreground'],
  ['on-scrim', 'scrim'],
];

describe.each(
  ACCENTS.flatMap(accent => [
    [accent, 'light'],
    [accent, 'dark'],
  ]),
)('%s, %s', (accent, scheme) => {
  const palette = buildPalette(accent, scheme);

  it('gives every text 4.5:1 on every ground', () => {
    expect(pairsUnder(4.5, TEXT_PAIRS, palette)).toEqual([]);
  });

  it('gives the outline of a field 3:1', () => {
    expect(
      pairsUnder(
        3,
        [
          ['input', 'card'],
          ['input', 'background'],
        ],
        palette,
      ),
    ).toEqual([]);
  });
});
