html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: rgb(var(--background));
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 2px;
}

/* A field's frame shows its focus, and a title takes it only to be read out. */
h1:focus-visible,
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A set width spares the browser measuring the whole text sideways at each key. */
textarea {
  width: 100%;
  field-sizing: content;
}

/*
 * The navigator covers a screen with display: none, which loses its scroll
 * position and makes a list of no height mount every row. `visibility` would
 * be inherited, so that every element of the screen is styled again.
 */
[aria-hidden='true']:has(main) {
  display: flex !important;
  content-visibility: hidden;
}

/* Focus lands in a sheet while it is still sliding in, and must not scroll its frame. */
[aria-modal] div[style*='overflow'] {
  overflow: clip !important;
}
