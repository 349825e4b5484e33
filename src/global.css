@tailwind base;
@tailwind components;
@tailwind utilities;

/* A sideways drag must not navigate the browser away. */
html,
body {
  overscroll-behavior: none;
}

/*
 * The router puts other tabs behind the shown one, and takes covered screens out of the layout.
 * Here both keep their layout, as on phones, and take no paint, touch or focus.
 */
[style*="z-index: -1"],
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
