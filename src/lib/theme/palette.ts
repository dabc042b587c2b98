export const ACCENTS = ['banyan', 'bauhinia', 'dusk'] as const;
export type Accent = (typeof ACCENTS)[number];
export type Scheme = 'light' | 'dark';

type Hsl = readonly [hue: number, saturation: number, lightness: number];
export type Rgb = readonly [red: number, green: number, blue: number];

/** `strong` is the lightness, by scheme, at which the hue reads as text. */
type Hue = { hue: number; saturation: number; strong: Record<Scheme, number> };

const ACCENT_HUES: Record<Accent, Hue> = {
  banyan: { hue: 152, saturation: 46, strong: { light: 31, dark: 52 } },
  bauhinia: { hue: 350, saturation: 58, strong: { light: 44, dark: 73 } },
  dusk: { hue: 265, saturation: 48, strong: { light: 50, dark: 76 } },
};

const TINT_HUES = {
  red: { hue: 2, saturation: 74, strong: { light: 38, dark: 76 } },
  orange: { hue: 22, saturation: 82, strong: { light: 34, dark: 70 } },
  amber: { hue: 42, saturation: 84, strong: { light: 26, dark: 64 } },
  green: { hue: 145, saturation: 48, strong: { light: 27, dark: 62 } },
  teal: { hue: 184, saturation: 54, strong: { light: 26, dark: 60 } },
  blue: { hue: 210, saturation: 74, strong: { light: 36, dark: 74 } },
  indigo: { hue: 236, saturation: 58, strong: { light: 50, dark: 80 } },
  purple: { hue: 278, saturation: 52, strong: { light: 44, dark: 78 } },
  pink: { hue: 332, saturation: 66, strong: { light: 39, dark: 76 } },
} satisfies Record<string, Hue>;

/** A tone has three tokens: its text, a `-soft` fill and a deeper `-disc` fill. */
export type Tone = keyof typeof TINT_HUES | 'accent' | 'neutral';
export const TONES = [...Object.keys(TINT_HUES), 'accent', 'neutral'] as Tone[];

type BaseToken =
  | 'background'
  | 'card'
  | 'foreground'
  | 'muted'
  | 'muted-foreground'
  | 'border'
  | 'input'
  | 'primary'
  | 'primary-foreground'
  | 'destructive'
  | 'destructive-foreground'
  | 'scrim'
  | 'on-scrim';
type ToneToken = Tone | `${Tone}-soft` | `${Tone}-disc`;
export type ColorToken = BaseToken | ToneToken;

function baseColors(
  { hue, saturation, strong }: Hue,
  scheme: Scheme,
): Record<BaseToken, Hsl> {
  const pick = (light: Hsl, dark: Hsl): Hsl =>
    scheme === 'light' ? light : dark;
  return {
    background: pick([hue, 25, 98], [hue, 10, 8]),
    card: pick([0, 0, 100], [hue, 8, 12]),
    foreground: pick([hue, 12, 12], [hue, 18, 96]),
    muted: pick([hue, 20, 94], [hue, 8, 17]),
    'muted-foreground': pick([hue, 8, 37], [hue, 8, 68]),
    border: pick([hue, 14, 89], [hue, 8, 20]),
    input: pick([hue, 8, 53], [hue, 6, 46]),
    primary: [hue, saturation, strong[scheme]],
    'primary-foreground': pick([0, 0, 100], [hue, 10, 8]),
    destructive: pick([2, 72, 47], [2, 68, 48]),
    'destructive-foreground': [0, 0, 100],
    scrim: [0, 0, 0],
    'on-scrim': [0, 0, 100],
  };
}

function toneColors(
  tone: Tone,
  { hue, saturation, strong }: Hue,
  scheme: Scheme,
): [ToneToken, Hsl][] {
  const light = scheme === 'light';
  const fill = light ? saturation : saturation * 0.42;
  return [
    [tone, [hue, saturation, strong[scheme]]],
    [`${tone}-soft`, [hue, fill, light ? 94 : 15]],
    [`${tone}-disc`, [hue, fill, light ? 87 : 22]],
  ];
}

function toRgb([hue, saturation, lightness]: Hsl): Rgb {
  const reach = (saturation / 100) * Math.min(lightness, 100 - lightness);
  const channel = (offset: number): number => {
    const sector = (offset + hue / 30) % 12;
    const slope = Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round((lightness - reach * slope) * 2.55);
  };
  return [channel(0), channel(8), channel(4)];
}

/** Every colour of the app. The accent tints the neutrals too. */
export function buildPalette(
  accent: Accent,
  scheme: Scheme,
): Record<ColorToken, Rgb> {
  const chosen = ACCENT_HUES[accent];
  const hues: Record<Tone, Hue> = {
    ...TINT_HUES,
    accent: {
      ...chosen,
      strong: { light: chosen.strong.light - 4, dark: chosen.strong.dark + 6 },
    },
    neutral: { ...chosen, saturation: 10, strong: { light: 32, dark: 76 } },
  };
  const colors = [
    ...Object.entries(baseColors(chosen, scheme)),
    ...TONES.flatMap(tone => toneColors(tone, hues[tone], scheme)),
  ];
  return Object.fromEntries(
    colors.map(([token, hsl]) => [token, toRgb(hsl)]),
  ) as Record<ColorToken, Rgb>;
}
