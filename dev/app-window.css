/* A phone's scroll indicators take no layout space, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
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
