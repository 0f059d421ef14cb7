@font-face {
  font-family: RespiteApp-Regular;
  src: url('../assets/fonts/RespiteApp-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: RespiteApp-Medium;
  src: url('../assets/fonts/RespiteApp-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: RespiteApp-SemiBold;
  src: url('../assets/fonts/RespiteApp-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: RespiteApp-Bold;
  src: url('../assets/fonts/RespiteApp-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: RespiteApp-ExtraBold;
  src: url('../assets/fonts/RespiteApp-ExtraBold.woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}
#root {
  display: flex;
}
/* Lets a toast rise above a sheet, which the browser build draws outside the root. */
#root > div {
  z-index: auto;
}
/* Drawn, not written, so that a glyph is never copied or read out as text. */
[data-glyph]::before {
  content: attr(data-glyph);
}
/* A field shows its focus with its own border. */
input[dir],
textarea {
  outline: none;
}
:focus-visible {
  outline-offset: 2px;
}
/* These reach the window's edge, where a ring outside them would not show. */
[data-scroller]:focus-visible,
[data-testid='modal-backdrop']:focus-visible {
  outline-offset: -2px;
}
* {
  scrollbar-width: thin;
}
@media (prefers-reduced-motion: no-preference) {
  [tabindex='0'] {
    transition:
      transform 120ms,
      opacity 120ms;
  }
}
