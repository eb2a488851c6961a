@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser would scroll a sheet's frame to reach what takes the focus while it slides in. */
[data-sheet-layer] > div {
  overflow: clip !important;
}
