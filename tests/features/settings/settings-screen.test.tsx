import { screen } from '@testing-library/react-native';

import licenses from '@/features/settings/licenses.json';
import { renderApp } from '@tests/support/render-app';
import { pressButton, pressControl } from '@tests/support/user-actions';

const AUDIO_LABEL = 'Record audio by default';
const SHARPEN_LABEL = 'Sharpen frames by default';

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

it('starts with audio off and sharpening on', async () => {
  await openSettings();

  expect(getSwitch(AUDIO_LABEL)).not.toBeChecked();
  expect(getSwitch(SHARPEN_LABEL)).toBeChecked();
});

it('requests the microphone only when audio is turned on', async () => {
  const { services } = await openSettings();
  expect(services.permissions.requestedKinds).toEqual([]);

  await pressControl('switch', AUDIO_LABEL);

  expect(services.permissions.requestedKinds).toEqual(['microphone']);
  expect(getSwitch(AUDIO_LABEL)).toBeChecked();
});

it('leaves audio off and offers the system settings when the microphone is denied', async () => {
  const { services } = await openSettings();
  services.permissions.statuses.microphone = 'denied';

  await pressControl('switch', AUDIO_LABEL);
  await pressButton('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
  expect(getSwitch(AUDIO_LABEL)).not.toBeChecked();
});

it('keeps a changed default after a relaunch', async () => {
  const app = await openSettings();
  await pressControl('switch', SHARPEN_LABEL);

  await app.relaunch();
  await pressButton('Settings');

  expect(getSwitch(SHARPEN_LABEL)).not.toBeChecked();
});

it('reports a default that full storage could not save', async () => {
  const { services } = await openSettings();
  services.storage.setFreeSpace(0);

  await pressControl('switch', SHARPEN_LABEL);

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

it('shows the free space and says that nothing is backed up', async () => {
  const app = await renderApp();
  app.services.storage.setFreeSpace(38_000_000_000);

  await pressButton('Settings');

  expect(screen.getByText('38 GB free')).toBeOnTheScreen();
  expect(screen.getByText(/is not backed up/)).toBeOnTheScreen();
});

it('repeats the safety notice in About', async () => {
  await openSettings();

  await pressButton('About / safety notice');

  expect(screen.getByText(/no diagnosis, repair advice or safety advice/)).toBeOnTheScreen();
});

it('shows the licence text of a package', async () => {
  const [firstPackage] = licenses.packages;
  await openSettings();

  await pressButton('About / safety notice');
  await pressButton('Open-source licences');
  await pressButton(firstPackage.name);

  expect(screen.getByText(licenses.texts[firstPackage.textIndex])).toBeOnTheScreen();
});
