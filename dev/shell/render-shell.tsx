import './shell.css';

import { registerRootComponent } from 'expo';
import { type ReactNode, useRef } from 'react';

import { ControlPanel } from './control-panel';
import { PhoneFrame } from './phone-frame';

function Shell(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="shell">
      <PhoneFrame ref={frameRef} />
      <ControlPanel getControls={() => frameRef.current?.contentWindow?.previewControls} />
    </main>
  );
}

export function renderShell(): void {
  registerRootComponent(Shell);
}
