module.exports = {
  ...require('../tailwind.config'),
  content: { relative: true, files: ['../src/**/*.{ts,tsx}'] },
  // With 'media', NativeWind's web runtime throws when the development server injects its CSS.
  // The color variables have their own media query, so they still follow the system scheme.
  darkMode: 'class',
};
