@config './tailwind.config.js';

@tailwind base;
@tailwind components;
@tailwind utilities;

/* Keeps the preview at a phone's width in a desktop window. */
body {
  background: var(--color-elevated);
}

#root {
  max-width: 480px;
  margin: 0 auto;
}

/* With overflow: hidden, focusing a control while a sheet slides in scrolls the sheet out of position. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

/*
 * A covered screen keeps its layout on a phone. React Navigation's web stack sets display: none,
 * under which FlashList measures each row as 0 px high and mounts the whole log.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A native header insets its buttons; React Navigation's web header does not. */
[data-testid='header-button'] {
  margin: 0 8px !important;
}

/* Draws react-native-web's switch (track, then thumb) in the shape of a phone's native switch. */
div:has(> input[role='switch']) {
  width: 52px !important;
  height: 32px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  left: 3px !important;
  width: 26px !important;
  height: 26px !important;
  margin: 3px 0 !important;
  background: white !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 23px !important;
}
