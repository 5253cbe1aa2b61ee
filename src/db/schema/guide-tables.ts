import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf, TIMESTAMP_MODE } from '@/db/schema/columns';
import { GUIDE_ORDERS } from '@/db/schema/enums';
import { projects } from '@/db/schema/project-tables';
import { parts, states } from '@/db/schema/state-tables';

/** `currentIndex` and `finishedAt` are computed from `completedSteps`. */
export const guideRuns = sqliteTable(
  'guide_runs',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .unique()
      .references(() => projects.id, { onDelete: 'cascade' }),
    order: text('order', { enum: GUIDE_ORDERS }).notNull(),
    /** Null from a reset until the next start. */
    startedAt: integer('started_at', TIMESTAMP_MODE),
    /** 1 for the first run; each reset adds 1. */
    runCount: integer('run_count').notNull()
  },
  table => [
    check('guide_runs_order', isOneOf(table.order, GUIDE_ORDERS)),
    check('guide_runs_run_count', sql`${table.runCount} >= 1`)
  ]
);

export const completedSteps = sqliteTable(
  'completed_steps',
  {
    stateId: text('state_id')
      .primaryKey()
      .references(() => states.id, { onDelete: 'cascade' }),
    guideRunId: text('guide_run_id')
      .notNull()
      .references(() => guideRuns.id, { onDelete: 'cascade' }),
    completedAt: integer('completed_at', TIMESTAMP_MODE).notNull()
  },
  table => [index('completed_steps_guide_run_id').on(table.guideRunId, table.completedAt)]
);

export const checkedParts = sqliteTable(
  'checked_parts',
  {
    partId: text('part_id')
      .primaryKey()
      .references(() => parts.id, { onDelete: 'cascade' }),
    guideRunId: text('guide_run_id')
      .notNull()
      .references(() => guideRuns.id, { onDelete: 'cascade' })
  },
  table => [index('checked_parts_guide_run_id').on(table.guideRunId)]
);
