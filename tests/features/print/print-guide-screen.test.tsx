import { screen } from '@testing-library/react-native';

import type { ProjectOptions } from '@tests/support/factories';
import { createProjectFixture } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton, pressControl, typeText } from '@tests/support/user-actions';

async function openPrintScreen(states: ProjectOptions['states'] = 2) {
  const { services, projectId } = createProjectFixture(states);
  const app = await renderApp(services);
  await app.openScreen('PrintGuide', { projectId });

  return app.services;
}

async function sharePdf() {
  await pressButton('Share PDF');
  await advanceTime(100);
}

it('shares a PDF from the export sheet', async () => {
  const { services } = await renderApp(createProjectFixture(2).services);
  await pressButton('Desk radio');
  await pressButton('Export');
  await pressControl('radio', 'Printable guide');
  await pressButton('Continue');

  await sharePdf();

  expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

it.each([
  ['Reverse', /Case open.*Case closed/s],
  ['Forward', /Case closed.*Case open/s]
])('prints the steps in %s order', async (orderName, expectedPattern) => {
  const services = await openPrintScreen([
    { changeNote: 'Case closed' },
    { changeNote: 'Case open' }
  ]);
  await pressControl('radio', orderName);

  await sharePdf();

  expect(services.printing.documents[0].html).toMatch(expectedPattern);
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792]
])('prints on %s paper', async (paperName, pageWidthPt, pageHeightPt) => {
  const services = await openPrintScreen();
  await pressControl('radio', paperName);

  await sharePdf();

  expect(services.printing.documents).toMatchObject([{ pageWidthPt, pageHeightPt }]);
});

it('limits the range of a longer guide to 200 steps', async () => {
  await openPrintScreen(202);

  typeText('Last step', '202');

  expect(screen.getByLabelText('Last step')).toHaveDisplayValue('200');
});

it('prints the picked range of steps', async () => {
  const services = await openPrintScreen(202);
  typeText('First step', '201');

  await sharePdf();

  expect(services.printing.documents[0].html.match(/Step \d+ of 202/g)).toEqual([
    'Step 201 of 202',
    'Step 202 of 202'
  ]);
});

describe('a guide with too much text for one PDF', () => {
  // Each of these characters takes 8 bytes in the document, so each state takes 8 MB.
  const state = { parts: Array(100).fill({ note: '螺'.repeat(10_000) }) };

  it('names the cause and asks for fewer steps', async () => {
    await openPrintScreen([state, state]);

    await sharePdf();

    expect(screen.getByRole('heading', { name: 'Too much text for one PDF' })).toBeOnTheScreen();
    expect(screen.getByText(/Choose fewer steps/)).toBeOnTheScreen();
  });

  it('prints a shorter range after the refusal', async () => {
    const services = await openPrintScreen([state, state]);
    await sharePdf();
    await pressButton('OK');
    typeText('Last step', '1');

    await sharePdf();

    expect(services.printing.documents[0].html.match(/Step \d of 2/g)).toEqual(['Step 1 of 2']);
  });
});

it('offers no Cancel while the system shares the PDF', async () => {
  const services = await openPrintScreen();
  jest.spyOn(services.sharing, 'shareFile').mockReturnValueOnce(new Promise(() => {}));

  await sharePdf();

  expect(screen.getByText('Finishing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('shares nothing after Cancel', async () => {
  const services = await openPrintScreen();
  const { createPdf } = services.printing;
  jest.spyOn(services.printing, 'createPdf').mockImplementationOnce(async options => {
    await new Promise(resolve => setTimeout(resolve, 2000));
    return createPdf(options);
  });
  await sharePdf();

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(services.sharing.sharedFiles).toEqual([]);
});
