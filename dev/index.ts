import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

const SHELL_MIN_WIDTH_PX = 760;

/** The shell loads this page again in its narrow frame. `?bare` shows the app at any width. */
async function startPreview(): Promise<void> {
  if (innerWidth >= SHELL_MIN_WIDTH_PX && !new URLSearchParams(location.search).has('bare')) {
    const { renderShell } = await import('./shell/render-shell');
    renderShell();
    return;
  }

  // Skia reads the CanvasKit global when its module is evaluated.
  await LoadSkiaWeb({ locateFile: fileName => `/${fileName}` });
  const { renderApp } = await import('./render-app');
  await renderApp();
}

void startPreview();
