const { buildPalette } = require('./src/lib/theme/palette');

const tokens = Object.keys(buildPalette('banyan', 'light'));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    // Replaces Tailwind's own colours, so that only the theme's can be named.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        tokens.map(token => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
    // Chinese needs taller lines than Tailwind's defaults.
    fontSize: {
      '2xs': ['11px', '14px'],
      xs: ['12px', '18px'],
      sm: ['14px', '22px'],
      base: ['16px', '25px'],
      lg: ['18px', '27px'],
      xl: ['20px', '29px'],
      '2xl': ['24px', '34px'],
      '3xl': ['30px', '40px'],
    },
    extend: {
      borderRadius: { tile: '14px', card: '18px', sheet: '20px' },
      maxWidth: { column: '640px' },
    },
  },
};
