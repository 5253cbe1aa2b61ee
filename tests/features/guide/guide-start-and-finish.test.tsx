import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectMenuItem } from '@tests/support/user-actions';

import { createGuide } from './guide-fixture';
import { renderGuide } from './render-guide';

function listPartLabels() {
  return screen.getAllByText(/ × /).map(text => text.props.children);
}

describe('before a run', () => {
  it('selects reverse order for a teardown', async () => {
    await renderGuide(createGuide());

    expect(screen.getByRole('radio', { name: 'Reverse' })).toBeChecked();
  });

  it.each([
    ['Reverse', ['1 × Battery', '1 × Cover', '2 × Screw']],
    ['Forward', ['1 × Cover', '2 × Screw', '1 × Battery']]
  ])('lists each part once in %s step order', async (orderLabel, expectedLabels) => {
    await renderGuide(createGuide());

    await pressControl('radio', orderLabel);

    expect(listPartLabels()).toEqual(expectedLabels);
  });

  it('selects reverse order again after a forward run of a teardown', async () => {
    await renderGuide(createGuide({ order: 'forward', completedCount: 3 }));

    await pressButton('Reset guide');

    expect(screen.getByRole('radio', { name: 'Reverse' })).toBeChecked();
  });

  it('totals the part quantities, as the Project screen does', async () => {
    await renderGuide(createGuide());

    expect(screen.getByRole('heading', { name: 'Parts you will need (4)' })).toBeOnTheScreen();
  });

  it('starts in the chosen order', async () => {
    await renderGuide(createGuide());
    await pressControl('radio', 'Forward');

    await pressButton('Start');

    expect(screen.getByText('A: closed')).toBeOnTheScreen();
  });

  it('shows a linked step without starting the run', async () => {
    const guide = createGuide();

    await renderGuide(guide, guide.states[1].id);

    expect(screen.getByText('B: open')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back to start' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  it('offers Photo capture for a project without states', async () => {
    const app = await renderGuide(createGuide({ states: 0 }));

    await pressButton('Photo capture');

    expect(app.getRoute().name).toBe('PhotoCapture');
  });
});

describe('after a run', () => {
  it('names no run number after the first run', async () => {
    await renderGuide(createGuide({ completedCount: 3 }));

    expect(screen.getByRole('heading', { name: 'Back together' })).toBeOnTheScreen();
    expect(screen.getByText('3 of 3 steps · 100% · Finished today')).toBeOnTheScreen();
  });

  it('names the run number from the second run', async () => {
    await renderGuide(createGuide({ states: 1, completedCount: 1 }));
    await pressButton('Reset guide');
    await pressButton('Start');

    await pressButton('Done, next');

    expect(screen.getByText(/^Run 2 · 1 of 1 step ·/)).toBeOnTheScreen();
  });

  it('reopens the final step with Undo last step', async () => {
    const app = await renderGuide(createGuide({ completedCount: 3 }));

    await selectMenuItem('Guide options', 'Undo last step');

    expect(app.getHeaderTitle()).toBe('Step 3 of 3');
  });

  it('opens the project when the guide was opened from the projects list', async () => {
    const guide = createGuide({ completedCount: 3 });
    const app = await renderGuide(guide);

    await pressButton('Back to project');

    expect(app.getRoute()).toMatchObject({
      name: 'Project',
      params: { projectId: guide.projectId }
    });
  });

  it('lists no parts when none was checked', async () => {
    await renderGuide(createGuide({ completedCount: 3 }));

    expect(screen.queryByText('Not ticked off')).not.toBeOnTheScreen();
  });

  async function finishWithCheckedCover() {
    const app = await renderGuide(createGuide({ completedCount: 2 }));
    await pressControl('checkbox', '1 × Cover');
    await pressButton('Done, next');

    return app;
  }

  it('lists the unchecked parts when one was checked', async () => {
    await finishWithCheckedCover();

    expect(listPartLabels()).toEqual(['1 × Battery', '2 × Screw']);
  });

  it('opens the step of an unchecked part', async () => {
    const app = await finishWithCheckedCover();

    await pressButton(/Step 2 · Bag B/);

    expect(app.getHeaderTitle()).toBe('Step 2 of 3');
  });

  it("returns to the summary on Back from an unchecked part's step", async () => {
    const app = await finishWithCheckedCover();
    await pressButton(/Step 2 · Bag B/);

    await app.goBack();

    expect(screen.getByRole('heading', { name: 'Not ticked off' })).toBeOnTheScreen();
  });
});
