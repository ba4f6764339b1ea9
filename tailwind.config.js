const { spacing } = require('tailwindcss/defaultTheme');

const { HSL } = require('./lib/theme/palette');

const mapNames = (palette, entry) => Object.fromEntries(Object.entries(palette).map(entry));
const variables = (palette) => mapNames(palette, ([name, hsl]) => [`--${name}`, hsl]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // No `dark:` class is used, but with 'media' NativeWind throws in the browser's development build.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Large text on a phone leaves paddings as they are. In pixels, they stay put in a browser too.
    spacing: mapNames(spacing, ([step, size]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
    extend: { colors: mapNames(HSL.light, ([name]) => [name, `hsl(var(--${name}) / <alpha-value>)`]) },
  },
  corePlugins: { fontVariantNumeric: false },
  plugins: [
    // NativeWind drops `font-variant-numeric` on a phone, and passes on a property that starts with `-rn-`.
    ({ addUtilities }) =>
      addUtilities({
        '.tabular-nums': { 'font-variant-numeric': 'tabular-nums', '-rn-font-variant': 'tabular-nums' },
      }),
    ({ addBase }) =>
      addBase({
        ':root': variables(HSL.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(HSL.dark) },
      }),
  ],
};
