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
