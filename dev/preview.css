:root {
  color-scheme: light dark;
}

:root[data-theme="light"] {
  color-scheme: light;
}

:root[data-theme="dark"] {
  color-scheme: dark;
}

/* A phone draws no focus ring around a text field, and its scrollbars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A desktop window shows the app at a phone's width. `contain` keeps fixed overlays inside it. */
@media (min-width: 600px) {
  html {
    background: light-dark(#d9d6cd, #000);
  }

  body {
    max-width: 430px;
    margin: 0 auto;
    contain: strict;
  }
}

/* react-native-web ignores `thumbColor` while a switch is on, and uses this teal. */
[style^="background-color: rgb(0, 150, 136)"] {
  /* biome-ignore lint/complexity/noImportantStyles: the thumb's colour is an inline style. */
  background-color: #fff !important;
}

/* A touch on a seat's handle drags the seat. Without this, the browser scrolls instead. */
[data-testid^="drag-"] {
  touch-action: none;
}

/* A browser would let the Tab key reach the hidden overlay, which lies above the screen. */
[data-testid="overlay"][aria-hidden="true"] {
  visibility: hidden;
}

/* The hidden toast lies below the screen, and must not make the page scrollable. */
#root {
  overflow: clip;
}
