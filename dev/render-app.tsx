import './app-window.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { applyBrowserPatches } from './browser-patches';
import { usePreviewSettings } from './preview-settings';
import { createPreviewServices } from './services/create-preview-services';
import { clearStorage } from './services/origin-storage';
import { pressVolumeKey } from './services/volume';

export async function renderApp(): Promise<void> {
  const services = await createPreviewServices();

  applyBrowserPatches();
  registerRootComponent(() => <App services={services} />);

  window.previewControls = {
    pressVolumeKey,
    updateSettings: settings => usePreviewSettings.setState(settings),
    loadSampleProjects: () => Promise.reject(new Error('The sample projects are not available')),
    resetData: clearStorage
  };
}
