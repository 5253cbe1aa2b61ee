import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  unique,
  uniqueIndex
} from 'drizzle-orm/sqlite-core';

import { isOneOf, TIMESTAMP_MODE } from '@/db/schema/columns';
import { projects } from '@/db/schema/project-tables';
import type { RotationDegrees } from '@/lib/rotation';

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
    /** The user's correction, applied to every displayed or extracted frame. */
    rotationDegrees: integer('rotation_degrees').$type<RotationDegrees>().notNull().default(0),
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
    /** How long the recorder's clock ran; null unless the camera delivered the file whole. */
    clockDurationMs: integer('clock_duration_ms'),
    /** This and the following measurements are meaningful once the segment is playable. */
    durationMs: integer('duration_ms').notNull(),
    /** Nominal frames per second, or null when the file does not state it. */
    frameRate: real('frame_rate'),
    /** The upright width divided by the upright height. */
    aspectRatio: real('aspect_ratio').notNull().default(1),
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
    uniqueIndex('review_drafts_open_video_source_id')
      .on(table.videoSourceId)
      .where(sql`${table.status} = 'open'`),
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
    usesExactFrame: integer('uses_exact_frame', { mode: 'boolean' }).notNull().default(false),
    /** From the marker to its sharpest candidate frame; null until the marker is scored. */
    sharpestDeltaMs: integer('sharpest_delta_ms')
  },
  table => [
    index('markers_draft_id').on(table.draftId),
    index('markers_segment_id').on(table.segmentId),
    check('markers_offset_ms', sql`${table.offsetMs} >= 0`)
  ]
);

/** A result of the marker scan that the user has neither accepted nor dismissed. */
export const markerSuggestions = sqliteTable(
  'marker_suggestions',
  {
    draftId: text('draft_id')
      .notNull()
      .references(() => reviewDrafts.id, { onDelete: 'cascade' }),
    /** On the timeline, as are `intervals`. */
    timeMs: integer('time_ms').notNull(),
    /** Where the video shows the suggested state. */
    intervals: text('intervals', { mode: 'json' })
      .$type<{ startMs: number; endMs: number }[]>()
      .notNull()
  },
  table => [primaryKey({ columns: [table.draftId, table.timeMs] })]
);

export type VideoSource = typeof videoSources.$inferSelect;
export type VideoSegment = typeof videoSegments.$inferSelect;
export type ReviewDraft = typeof reviewDrafts.$inferSelect;
export type Marker = typeof markers.$inferSelect;
