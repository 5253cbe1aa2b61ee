import { and, asc, count, desc, eq, gt, isNull, lt, max, type SQL } from 'drizzle-orm';

import type { GuideOrder, ProjectDirection } from '@/db/schema/enums';
import { completedSteps, guideRuns } from '@/db/schema/guide-tables';
import { projects } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import {
  getDefaultOrder,
  getStatePosition,
  getStepIndex,
  type StepSequence
} from '@/features/guide/guide-order';
import { countStates } from '@/features/states/state-order.repository';
import { calculateProgressPercent } from '@/lib/progress-percent';
import type { Database } from '@/platform/services/database';

export interface GuideProgress extends StepSequence {
  projectId: string;
  direction: ProjectDirection;
  /** `notStarted` again after a reset. */
  status: 'notStarted' | 'inProgress' | 'finished';
  runCount: number;
  completedCount: number;
  percent: number;
  /** The first incomplete step in run order; `stepCount` when there is none. */
  currentIndex: number;
  currentStateId: string | null;
  finishedAt: Date | null;
}

/** Returns the ORDER BY term that lists states as steps. */
export function sortByStep(order: GuideOrder): SQL {
  return order === 'forward' ? asc(states.position) : desc(states.position);
}

/** Returns undefined only when the project does not exist. */
export function findGuideProgress(
  database: Database,
  projectId: string
): GuideProgress | undefined {
  const summary = database
    .select({
      direction: projects.direction,
      run: guideRuns,
      completedCount: count(completedSteps.completedAt),
      lastCompletedAt: max(completedSteps.completedAt)
    })
    .from(projects)
    .leftJoin(guideRuns, eq(guideRuns.projectId, projects.id))
    .leftJoin(completedSteps, eq(completedSteps.guideRunId, guideRuns.id))
    .where(eq(projects.id, projectId))
    .groupBy(projects.id)
    .get();
  if (summary === undefined) {
    return undefined;
  }

  const { direction, run, completedCount, lastCompletedAt } = summary;
  const order = run?.order ?? getDefaultOrder(direction);
  const stepCount = countStates(database, projectId);
  const current = database
    .select({ id: states.id, position: states.position })
    .from(states)
    .leftJoin(completedSteps, eq(completedSteps.stateId, states.id))
    .where(and(eq(states.projectId, projectId), isNull(completedSteps.stateId)))
    .orderBy(sortByStep(order))
    .limit(1)
    .get();
  const isStarted = Boolean(run?.startedAt) && stepCount > 0;
  const startedStatus = current ? 'inProgress' : 'finished';

  return {
    projectId,
    direction,
    order,
    status: isStarted ? startedStatus : 'notStarted',
    runCount: run?.runCount ?? 1,
    stepCount,
    completedCount,
    percent: calculateProgressPercent(completedCount, stepCount),
    currentIndex: current ? getStepIndex({ order, stepCount }, current.position) : stepCount,
    currentStateId: current?.id ?? null,
    finishedAt: current ? null : lastCompletedAt
  };
}

/** Completed steps follow the current one only after a state is added or moved. */
export function getCompletedIndexesAfter(
  database: Database,
  projectId: string,
  order: GuideOrder,
  stepIndex: number
): number[] {
  const sequence = { order, stepCount: countStates(database, projectId) };
  const isAfter = order === 'forward' ? gt : lt;
  const position = getStatePosition(sequence, stepIndex);

  return database
    .select({ position: states.position })
    .from(states)
    .innerJoin(completedSteps, eq(completedSteps.stateId, states.id))
    .where(and(eq(states.projectId, projectId), isAfter(states.position, position)))
    .all()
    .map(state => getStepIndex(sequence, state.position));
}

/**
 * Returns the position at which a new state becomes the current step of a reverse run. Returns
 * undefined when appending the state does not move the run back to step 1.
 */
export function findCurrentStepInsertPosition(
  database: Database,
  projectId: string
): number | undefined {
  const progress = findGuideProgress(database, projectId);
  const isReverseRun = progress?.status === 'inProgress' && progress.order === 'reverse';
  return isReverseRun && progress.currentIndex > 0
    ? progress.stepCount - progress.currentIndex
    : undefined;
}
