@tailwind base;
@tailwind components;
@tailwind utilities;

/* A sideways drag must not navigate the browser away. */
html,
body {
  overscroll-behavior: none;
}
