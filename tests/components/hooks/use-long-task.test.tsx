import { fireEvent, screen } from '@testing-library/react-native';

import { useLongTask } from '@/components/hooks/use-long-task';
import { Button } from '@/components/ui/button';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import { throwIfAborted, type TaskOptions } from '@/lib/long-task';
import { renderComponent } from '@tests/support/render-component';
import { advanceTime, pressButton } from '@tests/support/user-actions';

const TASK_DURATION_MS = 1000;

async function runSlowTask({ signal, onProgress }: Required<TaskOptions>) {
  onProgress({ completedCount: 1, totalCount: 4 });
  await new Promise(resolve => setTimeout(resolve, TASK_DURATION_MS));
  throwIfAborted(signal);
}

function TaskRunner({ task }: { task: typeof runSlowTask }) {
  const { run, isRunning, progress, cancel } = useLongTask(task);

  return (
    <>
      <Button label="Start" onPress={() => run()} />
      {isRunning && <TaskProgressView label="Working" progress={progress} onCancel={cancel} />}
    </>
  );
}

function renderTask() {
  const task = jest.fn(runSlowTask);
  return { task, services: renderComponent(<TaskRunner task={task} />) };
}

it('ignores a second tap while the task runs', async () => {
  const { task } = renderTask();

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await pressButton('Start');

  expect(task).toHaveBeenCalledTimes(1);
});

it('shows the progress that the task reports', async () => {
  renderTask();

  await pressButton('Start');

  expect(screen.getByRole('progressbar', { name: 'Working' })).toHaveAccessibilityValue({
    now: 25
  });
});

it('keeps the screen awake only while the task runs', async () => {
  const { services } = renderTask();
  await pressButton('Start');
  expect(services.keepAwake.isAwake).toBe(true);

  await advanceTime(TASK_DURATION_MS);

  expect(services.keepAwake.isAwake).toBe(false);
});

it('disables Cancel when it appears, so that a double tap cannot cancel the task', async () => {
  renderTask();

  await pressButton('Start');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('ends a cancelled task without an error message', async () => {
  renderTask();
  await pressButton('Start');

  await pressButton('Cancel');
  await advanceTime(TASK_DURATION_MS);

  expect(screen.queryByText('Working')).toBeNull();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('aborts the task when its component unmounts', async () => {
  const { task } = renderTask();
  await pressButton('Start');

  screen.unmount();

  expect(task.mock.calls[0][0].signal.aborted).toBe(true);
});

it('can run again after a failure is reported', async () => {
  const { task } = renderTask();
  task.mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Start');
  await pressButton('OK');

  await pressButton('Start');

  expect(task).toHaveBeenCalledTimes(2);
});
