const plugin = require('tailwindcss/plugin');

const colorTokens = require('./src/core/theme/color-tokens.json');
const fontFamilies = require('./src/core/theme/font-families.json');

function createColorVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--color-${name}`, hex]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'media',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(colorTokens.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    extend: {
      fontFamily: fontFamilies,
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(colorTokens.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(colorTokens.dark) },
      }),
    ),
  ],
};
