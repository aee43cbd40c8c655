const LEAF = `<path d="M0 0C-7-7-6-18 0-26C6-18 7-7 0 0Z" fill="#C8D94D"/>
  <path d="M0 0C7-7 6-18 0-26Z" fill="#B0BF44"/>`;

/** Cupped hands that hold soil and a seedling. The app icon and splash are rendered from it too. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M14 41Q32 26 50 41L42 48H22Z" fill="#B5763F"/>
  <path d="M32 36V23" stroke="#C8D94D" stroke-width="2.6" stroke-linecap="round"/>
  <g transform="translate(32 26) rotate(-48) scale(0.66)">${LEAF}</g>
  <g transform="translate(32 23) rotate(38) scale(0.82)">${LEAF}</g>
  <path d="M31 59C16 59 5 47 5 32C5 28 10 28 11 32C13 42 21 48 31 48Z" fill="#F0FDF4"/>
  <path d="M33 59C48 59 59 47 59 32C59 28 54 28 53 32C51 42 43 48 33 48Z" fill="#F0FDF4"/>
</svg>`;
