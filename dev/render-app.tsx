import './app-window.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { applyBrowserPatches } from './browser-patches';
import { simulateFontScale } from './font-scale';
import { APP_START_EVENT } from './preview-controls';
import { usePreviewSettings } from './preview-settings';
import { loadSampleProjects } from './samples/load-sample-projects';
import { simulateAppSwitch } from './services/app-switch';
import { createPreviewServices } from './services/create-preview-services';
import { requestDataReset } from './services/data-reset';
import { pressVolumeKey } from './services/volume';

export async function renderApp(): Promise<void> {
  const services = await createPreviewServices();

  applyBrowserPatches();
  simulateFontScale();
  registerRootComponent(() => <App services={services} />);

  window.previewControls = {
    pressVolumeKey,
    simulateAppSwitch,
    updateSettings: settings => usePreviewSettings.setState(settings),
    loadSampleProjects: () => loadSampleProjects(services),
    resetData: requestDataReset
  };
  window.parent.dispatchEvent(new Event(APP_START_EVENT));
}
