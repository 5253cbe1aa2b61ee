/* A phone's scroll indicators take no layout space, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Focusing a field would scroll the sheet's `overflow: hidden` container, which a phone never does. */
[role='dialog'] > div > div {
  overflow: clip !important;
}

/* react-native-safe-area-context measures this element. The shell sets the two variables. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--frame-inset-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--frame-inset-bottom, env(safe-area-inset-bottom)) !important;
}

.element-view > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: inherit;
  pointer-events: none;
}

/* For a glyph that Instrument Sans lacks, a phone uses its sans-serif font and a browser a serif. */
body {
  --font-normal: InstrumentSans_400Regular, sans-serif;
  --font-medium: InstrumentSans_500Medium, sans-serif;
  --font-semibold: InstrumentSans_600SemiBold, sans-serif;
  --font-bold: InstrumentSans_700Bold, sans-serif;
}

/* Text fields and the header set their fonts inline. */
[style*='InstrumentSans_400Regular'] {
  font-family: var(--font-normal) !important;
}

[style*='InstrumentSans_600SemiBold'] {
  font-family: var(--font-semibold) !important;
}
