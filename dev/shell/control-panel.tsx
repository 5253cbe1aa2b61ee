import { type ReactNode, useTransition } from 'react';

import type { PreviewControls } from '../preview-controls';
import { type PreviewSettings, usePreviewSettings } from '../preview-settings';

interface SettingSwitchProps {
  name: keyof PreviewSettings;
  label: string;
}

function SettingSwitch({ name, label }: SettingSwitchProps): ReactNode {
  const isEnabled = usePreviewSettings(settings => settings[name]);

  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isEnabled}
        onChange={event => usePreviewSettings.setState({ [name]: event.target.checked })}
      />
    </label>
  );
}

interface ControlPanelProps {
  /** Undefined until the app has started. */
  controls: PreviewControls | undefined;
}

export function ControlPanel({ controls }: ControlPanelProps): ReactNode {
  const [isBusy, startTransition] = useTransition();
  const isDisabled = isBusy || !controls;

  function runAndReload(command: 'loadSampleProjects' | 'resetData'): void {
    startTransition(async () => {
      await controls?.[command]();
      location.reload();
    });
  }

  function confirmReset(): void {
    if (confirm('Delete every project, photo and setting in this preview?')) {
      runAndReload('resetData');
    }
  }

  return (
    <aside className="panel">
      <h1>Putback preview</h1>
      <p>The phone app, with your browser standing in for the camera, keys and storage.</p>

      <h2>Volume keys</h2>
      <div className="panel-buttons">
        <button disabled={isDisabled} onClick={() => controls?.pressVolumeKey('up')}>
          Volume up
        </button>
        <button disabled={isDisabled} onClick={() => controls?.pressVolumeKey('down')}>
          Volume down
        </button>
      </div>

      <h2>Device</h2>
      <div className="panel-switches">
        <SettingSwitch name="isWebcamEnabled" label="Use webcam" />
        <SettingSwitch name="isCameraDenied" label="Deny camera" />
        <SettingSwitch name="isMicrophoneDenied" label="Deny microphone" />
        <SettingSwitch name="isStorageFull" label="Storage full" />
        <SettingSwitch name="isLargeTextEnabled" label="Large text (200%)" />
      </div>

      <h2>Data</h2>
      <div className="panel-buttons">
        <button
          className="primary"
          disabled={isDisabled}
          onClick={() => runAndReload('loadSampleProjects')}
        >
          Load sample projects
        </button>
        <button disabled={isDisabled} onClick={confirmReset}>
          Reset data
        </button>
      </div>
      <p role="status">
        {isBusy
          ? 'Working. The app restarts in a few seconds.'
          : 'Drop a .putback file on the phone to open it as if from another app.'}
      </p>
    </aside>
  );
}
