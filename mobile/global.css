@tailwind base;
@tailwind components;
@tailwind utilities;

/* As on phones, text that may shrink breaks a word that is too long, where a browser would let it overflow. */
@layer base {
  .flex-1,
  .shrink {
    min-width: 0;
  }
}

/* Pulling a list down reads it again. The browser's own gesture would reload the page, and download it whole. */
html {
  overscroll-behavior-y: none;
}
