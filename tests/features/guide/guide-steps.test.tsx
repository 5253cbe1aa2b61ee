import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { deleteProject } from '@/features/projects/project.repository';
import { deleteState } from '@/features/states/state.repository';
import { createState } from '@tests/support/factories';
import { advanceTime, pressButton } from '@tests/support/user-actions';

import { createGuide } from './guide-fixture';
import { renderGuide } from './render-guide';

async function swipePhoto(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('step-swipe'), [{}, { translationX, velocityX: 0 }])
  );
  await advanceTime(0);
}

describe('Done, next', () => {
  it('ticks the step in the strip', async () => {
    await renderGuide(createGuide({ completedCount: 0 }));

    await pressButton('Done, next');

    expect(screen.getByRole('button', { name: 'Step 1, done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Step 2, current' })).toBeSelected();
  });

  it('announces the next step', async () => {
    await renderGuide(createGuide({ completedCount: 0 }));

    await pressButton('Done, next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Step 2 of 3');
  });

  it('completes one step on a double tap', async () => {
    const guide = createGuide({ completedCount: 0 });
    await renderGuide(guide);

    await pressButton('Done, next');
    fireEvent.press(screen.getByRole('button', { name: 'Done, next' }));

    expect(guide.getProgress().completedCount).toBe(1);
  });

  it('does not reset the guide on a double tap at the final step', async () => {
    const guide = createGuide({ completedCount: 2 });
    await renderGuide(guide);

    await pressButton('Done, next');
    fireEvent.press(screen.getByRole('button', { name: 'Reset guide' }));

    expect(guide.getProgress().status).toBe('finished');
  });

  it('stays on the step when storage is full', async () => {
    const app = await renderGuide(createGuide({ completedCount: 0 }));
    app.services.storage.setFreeSpace(0);

    await pressButton('Done, next');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(app.getHeaderTitle()).toBe('Step 1 of 3');
  });

  it('advances after the current step was selected in the strip', async () => {
    const app = await renderGuide(createGuide({ completedCount: 0 }));
    await pressButton('Step 1, current');

    await pressButton('Done, next');

    expect(app.getHeaderTitle()).toBe('Step 2 of 3');
  });
});

it.each([
  { label: 'Done, next', completedCount: 1 },
  { label: 'Reset guide', completedCount: 3 }
])(
  'ignores a double tap on Follow guide that ends on $label',
  async ({ label, completedCount }) => {
    const guide = createGuide({ completedCount });
    await renderGuide(guide);

    fireEvent.press(screen.getByRole('button', { name: label }));
    await advanceTime(0);

    expect(guide.getProgress().completedCount).toBe(completedCount);
  }
);

describe('viewing other steps', () => {
  it.each(['Step 1, done', 'Step 3, to do'])('replaces Done, next on %s', async stepLabel => {
    await renderGuide(createGuide({ completedCount: 1 }));

    await pressButton(stepLabel);

    expect(screen.getByRole('button', { name: 'Back to step 2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Done, next' })).not.toBeOnTheScreen();
  });

  it('returns to the current step', async () => {
    const app = await renderGuide(createGuide({ completedCount: 1 }));
    await pressButton('Step 3, to do');

    await pressButton('Back to step 2');

    expect(app.getHeaderTitle()).toBe('Step 2 of 3');
  });

  it.each([
    { completedCount: 1, translationX: -200, expectedTitle: 'Step 3 of 3' },
    { completedCount: 1, translationX: 200, expectedTitle: 'Step 1 of 3' },
    { completedCount: 1, translationX: -30, expectedTitle: 'Step 2 of 3' },
    { completedCount: 2, translationX: -200, expectedTitle: 'Step 3 of 3' }
  ])(
    'shows $expectedTitle after a swipe of $translationX px from index $completedCount',
    async ({ completedCount, translationX, expectedTitle }) => {
      const app = await renderGuide(createGuide({ completedCount }));

      await swipePhoto(translationX);

      expect(app.getHeaderTitle()).toBe(expectedTitle);
    }
  );

  it('ticks a completed step that follows the current one', async () => {
    const guide = createGuide({ completedCount: 1 });
    createState(guide.services, guide.projectId);

    await renderGuide(guide);

    expect(screen.getByRole('button', { name: 'Step 2, done' })).toBeOnTheScreen();
  });
});

describe('deleted rows', () => {
  it('shows the current step when the viewed state is deleted', async () => {
    const guide = createGuide({ completedCount: 1 });
    const stateId = guide.states[0].id;
    const { services } = await renderGuide(guide, stateId);

    act(() => services.store.runTransaction(transaction => deleteState(transaction, stateId)));

    expect(screen.getByText('B: open')).toBeOnTheScreen();
  });

  it('closes when the project is deleted', async () => {
    const guide = createGuide({ completedCount: 1 });
    const app = await renderGuide(guide);

    act(() =>
      app.services.store.runTransaction(transaction => deleteProject(transaction, guide.projectId))
    );

    expect(app.getRoute().name).toBe('Projects');
  });
});
