import './shell.css';

import { registerRootComponent } from 'expo';
import { type ReactNode, useSyncExternalStore } from 'react';

import { APP_START_EVENT } from '../preview-controls';
import { ControlPanel } from './control-panel';
import { PhoneFrame } from './phone-frame';

function addAppStartListener(listener: () => void): () => void {
  window.addEventListener(APP_START_EVENT, listener);
  return () => window.removeEventListener(APP_START_EVENT, listener);
}

function Shell(): ReactNode {
  const controls = useSyncExternalStore(
    addAppStartListener,
    () => window.frames[0]?.previewControls
  );

  return (
    <main className="shell">
      <PhoneFrame />
      <ControlPanel controls={controls} />
    </main>
  );
}

export function renderShell(): void {
  registerRootComponent(Shell);
}
