const { HSL } = require('./lib/theme/palette');

const mapNames = (palette, entry) => Object.fromEntries(Object.entries(palette).map(entry));
const variables = (palette) => mapNames(palette, ([name, hsl]) => [`--${name}`, hsl]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: { colors: mapNames(HSL.light, ([name]) => [name, `hsl(var(--${name}) / <alpha-value>)`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(HSL.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(HSL.dark) },
      }),
  ],
};
