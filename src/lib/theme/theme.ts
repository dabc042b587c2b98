import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import {
  buildPalette,
  type Accent,
  type ColorToken,
  type Scheme,
} from './palette';

export type Theme = {
  scheme: Scheme;
  /** For props that take a colour and not a class. */
  colors: Record<ColorToken, string>;
  /** What the classes read. */
  variables: Record<`--${string}`, string>;
};

export function buildTheme(accent: Accent, scheme: Scheme): Theme {
  const palette = Object.entries(buildPalette(accent, scheme));
  return {
    scheme,
    colors: Object.fromEntries(
      palette.map(([token, rgb]) => [token, `rgb(${rgb.join(', ')})`]),
    ) as Theme['colors'],
    variables: Object.fromEntries(
      palette.map(([token, rgb]) => [`--${token}`, rgb.join(' ')]),
    ),
  };
}

export const ThemeContext = createContext(buildTheme('banyan', 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useColors(): Theme['colors'] {
  return useTheme().colors;
}

/** A style, since toggling a shadow class remounts a view on the phone. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 6px 20px rgba(0, 0, 0, 0.10), 0 1px 3px rgba(0, 0, 0, 0.06)',
};
