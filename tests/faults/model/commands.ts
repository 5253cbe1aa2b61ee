import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { GUIDE_ORDERS, PHOTO_SLOTS } from '@/db/schema/enums';

import type { ProjectModel } from './project-model';
import type { ProjectOperations } from './project-operations';

type Operation = (target: ProjectOperations) => unknown;
type Command = fc.AsyncCommand<ProjectModel, ProjectOperations>;

/**
 * A command runs one operation on the app and on the model, then compares them. `selectOperation`
 * returns false where the screens do not offer the operation.
 */
function createCommand<TArgs extends unknown[]>(
  name: string,
  argsArbitrary: fc.Arbitrary<TArgs>,
  selectOperation: (model: ProjectModel, ...args: TArgs) => Operation | false
) {
  return argsArbitrary.map<Command>(args => ({
    check: model => selectOperation(model, ...args) !== false,
    async run(model, app) {
      const runOperation = selectOperation(model, ...args) as Operation;
      await runOperation(app);
      runOperation(model);

      const projectIndex = model.projects.length - 1;
      expect(app.readProject(projectIndex)).toEqual(model.readProject(projectIndex));
    },
    toString: () => `${name}(${args.join(', ')})`
  }));
}

/** Taken modulo the number of valid positions. */
const indexArbitrary = fc.nat(59);

const capture = createCommand(
  'capture',
  fc.tuple(indexArbitrary, fc.boolean(), fc.nat(2)),
  ({ project: { states }, captureCount }, index, hasNote, partCount) =>
    target =>
      target.capturePhoto({
        photoLabel: `Photo ${captureCount}`,
        position: states.length - (index % (states.length + 1)),
        changeNote: hasNote ? `Note ${captureCount}` : null,
        partNames: range(partCount).map(partIndex => `Part ${captureCount}.${partIndex}`)
      })
);

const changeSlot = createCommand(
  'changeSlot',
  fc.tuple(fc.constantFrom(...PHOTO_SLOTS)),
  (model, slot) => model.canChangeSlot(slot) && (target => target.changeSlot(slot))
);

const moveParts = createCommand(
  'moveParts',
  fc.tuple(indexArbitrary),
  ({ project: { states } }, index) =>
    states.length > 1 && (target => target.moveParts(1 + (index % (states.length - 1))))
);

const moveState = createCommand(
  'moveState',
  fc.tuple(indexArbitrary, indexArbitrary),
  ({ project: { states } }, index, targetIndex) =>
    states.length > 0 &&
    (target => target.moveState(index % states.length, targetIndex % states.length))
);

const deleteState = createCommand(
  'deleteState',
  fc.tuple(indexArbitrary),
  ({ project: { states } }, index) =>
    states.length > 0 && (target => target.deleteState(index % states.length))
);

const startGuide = createCommand(
  'startGuide',
  fc.tuple(fc.constantFrom(...GUIDE_ORDERS)),
  ({ project: { states, isStarted } }, order) =>
    !isStarted && states.length > 0 && (target => target.startGuide(order))
);

const completeCurrentStep = createCommand('completeCurrentStep', fc.tuple(), model => {
  const position = model.getCurrentPosition();

  return model.project.isStarted && position >= 0 && (target => target.completeStep(position));
});

const completeAnyStep = createCommand(
  'completeAnyStep',
  fc.tuple(indexArbitrary),
  ({ project: { states, isStarted } }, index) =>
    isStarted && states.length > 0 && (target => target.completeStep(index % states.length))
);

const undoStep = createCommand(
  'undoStep',
  fc.tuple(),
  model => model.project.isStarted && (target => target.undoStep())
);

const resetGuide = createCommand(
  'resetGuide',
  fc.tuple(),
  model => model.project.isStarted && (target => target.resetGuide())
);

const exportProject = createCommand('export', fc.tuple(), () => target => target.exportProject());

const importProject = createCommand(
  'import',
  fc.tuple(fc.boolean()),
  (model, keepsProgress) =>
    model.exportedProject !== null && (target => target.importProject(keepsProgress))
);

const commandArbitrary = fc.oneof(
  { arbitrary: capture, weight: 5 },
  { arbitrary: changeSlot, weight: 5 },
  { arbitrary: completeCurrentStep, weight: 3 },
  { arbitrary: startGuide, weight: 3 },
  completeAnyStep,
  moveParts,
  moveState,
  deleteState,
  undoStep,
  resetGuide,
  exportProject,
  importProject
);

export const sequenceArbitrary = fc.commands([commandArbitrary], { maxCommands: 30, size: 'max' });
