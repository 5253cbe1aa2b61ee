import { eq, sql } from 'drizzle-orm';

import { insertRows } from '@/db/insert-rows';
import type { GuideOrder } from '@/db/schema/enums';
import { checkedParts, completedSteps, guideRuns } from '@/db/schema/guide-tables';
import type { Transaction } from '@/db/transaction';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import type { Database } from '@/platform/services/database';

type GuideRun = typeof guideRuns.$inferSelect;

/** The part of a run that a project file stores. */
export interface GuideRunSnapshot {
  order: GuideOrder;
  runCount: number;
  completedStateIds: string[];
  checkedPartIds: string[];
}

function findGuideRun(database: Database, projectId: string): GuideRun | undefined {
  return database.select().from(guideRuns).where(eq(guideRuns.projectId, projectId)).get();
}

function getStartedRun(database: Database, projectId: string): GuideRun {
  const run = findGuideRun(database, projectId);
  if (!run?.startedAt) {
    throw new Error(`No guide run is started for projectId ${projectId}`);
  }
  return run;
}

/** Returns them in completion order. `completedAt` is equal for all the steps of an imported run. */
function getCompletedStateIds(database: Database, guideRunId: string): string[] {
  return database
    .select({ stateId: completedSteps.stateId })
    .from(completedSteps)
    .where(eq(completedSteps.guideRunId, guideRunId))
    .orderBy(sql`rowid`)
    .all()
    .map(row => row.stateId);
}

/** `id` is used only for the project's first run. */
export function startGuideRun(
  transaction: Transaction,
  { id, projectId, order }: Pick<GuideRun, 'id' | 'projectId' | 'order'>
): void {
  const startedAt = new Date();
  transaction
    .insert(guideRuns)
    .values({ id, projectId, order, startedAt, runCount: 1 })
    .onConflictDoUpdate({ target: guideRuns.projectId, set: { order, startedAt } })
    .run();
}

/** Does nothing unless `stateId` is the current step, so no step can be skipped. */
export function completeStep(transaction: Transaction, projectId: string, stateId: string): void {
  const guideRunId = getStartedRun(transaction, projectId).id;
  if (findGuideProgress(transaction, projectId)?.currentStateId === stateId) {
    transaction
      .insert(completedSteps)
      .values({ stateId, guideRunId, completedAt: new Date() })
      .run();
  }
}

/** Makes the most recently completed step incomplete, wherever its state is in the order now. */
export function undoLastStep(transaction: Transaction, projectId: string): void {
  const guideRunId = getStartedRun(transaction, projectId).id;
  const stateId = getCompletedStateIds(transaction, guideRunId).at(-1);
  if (stateId !== undefined) {
    transaction.delete(completedSteps).where(eq(completedSteps.stateId, stateId)).run();
  }
}

/** Clears the completed steps and the checked parts, and adds 1 to `runCount`. */
export function resetGuideRun(transaction: Transaction, projectId: string): void {
  const { id, runCount } = getStartedRun(transaction, projectId);
  transaction.delete(completedSteps).where(eq(completedSteps.guideRunId, id)).run();
  transaction.delete(checkedParts).where(eq(checkedParts.guideRunId, id)).run();
  transaction
    .update(guideRuns)
    .set({ startedAt: null, runCount: runCount + 1 })
    .where(eq(guideRuns.id, id))
    .run();
}

/** True when a step is complete or a part is checked. */
export function hasRunProgress(run: GuideRunSnapshot | undefined): boolean {
  return run !== undefined && run.completedStateIds.length + run.checkedPartIds.length > 0;
}

/** Continues from step 1 of `order`. A run that has progress is reset first. */
export function changeGuideOrder(
  transaction: Transaction,
  projectId: string,
  order: GuideOrder
): void {
  const { id } = getStartedRun(transaction, projectId);
  if (hasRunProgress(findGuideRunSnapshot(transaction, projectId))) {
    resetGuideRun(transaction, projectId);
  }
  startGuideRun(transaction, { id, projectId, order });
}

export function setPartChecked(
  transaction: Transaction,
  projectId: string,
  partId: string,
  isChecked: boolean
): void {
  const guideRunId = getStartedRun(transaction, projectId).id;
  if (isChecked) {
    transaction.insert(checkedParts).values({ partId, guideRunId }).onConflictDoNothing().run();
  } else {
    transaction.delete(checkedParts).where(eq(checkedParts.partId, partId)).run();
  }
}

/** Returns undefined when the guide has never been started. */
export function findGuideRunSnapshot(
  database: Database,
  projectId: string
): GuideRunSnapshot | undefined {
  const run = findGuideRun(database, projectId);
  if (run === undefined) {
    return undefined;
  }
  const partRows = database
    .select()
    .from(checkedParts)
    .where(eq(checkedParts.guideRunId, run.id))
    .all();

  return {
    order: run.order,
    runCount: run.runCount,
    completedStateIds: getCompletedStateIds(database, run.id),
    checkedPartIds: partRows.map(row => row.partId)
  };
}

/** Inserts the run of a project that has none. The ids must be those of the project's rows. */
export function restoreGuideRun(
  transaction: Transaction,
  snapshot: GuideRunSnapshot & Pick<GuideRun, 'id' | 'projectId'>
): void {
  const { completedStateIds, checkedPartIds, ...run } = snapshot;
  const now = new Date();
  transaction
    .insert(guideRuns)
    .values({ ...run, startedAt: hasRunProgress(snapshot) ? now : null })
    .run();
  const guideRunId = run.id;
  const stepRows = completedStateIds.map(stateId => ({ stateId, guideRunId, completedAt: now }));
  const partRows = checkedPartIds.map(partId => ({ partId, guideRunId }));
  insertRows(transaction, completedSteps, stepRows);
  insertRows(transaction, checkedParts, partRows);
}
