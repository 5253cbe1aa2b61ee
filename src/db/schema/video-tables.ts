import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import { isOneOf, TIMESTAMP_MODE } from '@/db/schema/columns';
import { projects } from '@/db/schema/project-tables';

const VIDEO_ORIGINS = ['recorded', 'imported'] as const;
const SEGMENT_STATUSES = ['pending', 'playable', 'unplayable'] as const;
const DRAFT_STATUSES = ['open', 'extracted'] as const;

export const videoSources = sqliteTable(
  'video_sources',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** The sum over the playable segments. */
    durationMs: integer('duration_ms').notNull(),
    hasAudio: integer('has_audio', { mode: 'boolean' }).notNull(),
    origin: text('origin', { enum: VIDEO_ORIGINS }).notNull(),
    createdAt: integer('created_at', TIMESTAMP_MODE).notNull()
  },
  table => [
    index('video_sources_project_id').on(table.projectId),
    check('video_sources_origin', isOneOf(table.origin, VIDEO_ORIGINS))
  ]
);

/** One file of a source. The playable segments form one timeline in `position` order. */
export const videoSegments = sqliteTable(
  'video_segments',
  {
    id: text('id').primaryKey(),
    videoSourceId: text('video_source_id')
      .notNull()
      .references(() => videoSources.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    status: text('status', { enum: SEGMENT_STATUSES }).notNull(),
    /** Relative to the document directory. A pending segment may have no file there yet. */
    path: text('path').notNull(),
    /** The camera's output, relative to the cache directory, until it is moved to `path`. */
    cachePath: text('cache_path'),
    durationMs: integer('duration_ms').notNull(),
    bytes: integer('bytes').notNull(),
    createdAt: integer('created_at', TIMESTAMP_MODE).notNull()
  },
  table => [
    unique('video_segments_source_position').on(table.videoSourceId, table.position),
    check('video_segments_status', isOneOf(table.status, SEGMENT_STATUSES))
  ]
);

export const reviewDrafts = sqliteTable(
  'review_drafts',
  {
    id: text('id').primaryKey(),
    videoSourceId: text('video_source_id')
      .notNull()
      .references(() => videoSources.id, { onDelete: 'cascade' }),
    sharpen: integer('sharpen', { mode: 'boolean' }).notNull(),
    status: text('status', { enum: DRAFT_STATUSES }).notNull(),
    updatedAt: integer('updated_at', TIMESTAMP_MODE).notNull()
  },
  table => [
    index('review_drafts_video_source_id').on(table.videoSourceId),
    check('review_drafts_status', isOneOf(table.status, DRAFT_STATUSES))
  ]
);

export const markers = sqliteTable(
  'markers',
  {
    id: text('id').primaryKey(),
    draftId: text('draft_id')
      .notNull()
      .references(() => reviewDrafts.id, { onDelete: 'cascade' }),
    segmentId: text('segment_id')
      .notNull()
      .references(() => videoSegments.id, { onDelete: 'cascade' }),
    /** From the start of the segment. */
    offsetMs: integer('offset_ms').notNull(),
    /** True when the marker ignores the draft's `sharpen` flag. */
    usesExactFrame: integer('uses_exact_frame', { mode: 'boolean' }).notNull().default(false)
  },
  table => [
    index('markers_draft_id').on(table.draftId),
    index('markers_segment_id').on(table.segmentId),
    check('markers_offset_ms', sql`${table.offsetMs} >= 0`)
  ]
);
