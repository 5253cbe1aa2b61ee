import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import { hasLengthUpTo, isInRange, isOneOf, TIMESTAMP_MODE } from '@/db/schema/columns';
import { MARKUP_COLORS, MARKUP_KINDS } from '@/db/schema/enums';
import {
  MAX_CONTAINER_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY
} from '@/db/schema/limits';
import { photos, projects } from '@/db/schema/project-tables';
import { videoSources } from '@/db/schema/video-tables';

export const states = sqliteTable(
  'states',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** Captured order: 0 to N − 1 within the project, without gaps. */
    position: integer('position').notNull(),
    changeNote: text('change_note'),
    containerLabel: text('container_label'),
    primaryPhotoId: text('primary_photo_id')
      .notNull()
      .unique()
      .references(() => photos.id),
    detail1PhotoId: text('detail1_photo_id')
      .unique()
      .references(() => photos.id),
    detail2PhotoId: text('detail2_photo_id')
      .unique()
      .references(() => photos.id),
    trayPhotoId: text('tray_photo_id')
      .unique()
      .references(() => photos.id),
    sourceVideoId: text('source_video_id').references(() => videoSources.id, {
      onDelete: 'set null'
    }),
    sourceTimeMs: integer('source_time_ms'),
    /** `createSearchText(changeNote, containerLabel)`. */
    searchText: text('search_text').notNull(),
    createdAt: integer('created_at', TIMESTAMP_MODE).notNull()
  },
  table => [
    unique('states_project_id_position').on(table.projectId, table.position),
    index('states_source_video_id').on(table.sourceVideoId),
    check('states_position', sql`${table.position} >= 0`),
    check('states_change_note', hasLengthUpTo(table.changeNote, MAX_NOTE_LENGTH)),
    check('states_container_label', hasLengthUpTo(table.containerLabel, MAX_CONTAINER_LABEL_LENGTH))
  ]
);

export const parts = sqliteTable(
  'parts',
  {
    id: text('id').primaryKey(),
    stateId: text('state_id')
      .notNull()
      .references(() => states.id, { onDelete: 'cascade' }),
    /** Display order within the state; may have gaps. */
    position: integer('position').notNull(),
    name: text('name').notNull(),
    quantity: integer('quantity').notNull(),
    note: text('note'),
    /** `createSearchText(name, note)`. */
    searchText: text('search_text').notNull()
  },
  table => [
    index('parts_state_id_position').on(table.stateId, table.position),
    check('parts_name', hasLengthUpTo(table.name, MAX_PART_NAME_LENGTH)),
    check('parts_quantity', isInRange(table.quantity, 1, MAX_PART_QUANTITY)),
    check('parts_note', hasLengthUpTo(table.note, MAX_NOTE_LENGTH))
  ]
);

export const markup = sqliteTable(
  'markup',
  {
    id: text('id').primaryKey(),
    photoId: text('photo_id')
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: MARKUP_KINDS }).notNull(),
    color: text('color', { enum: MARKUP_COLORS }).notNull(),
    /** Coordinates are fractions of the upright photo's width and height. */
    x1: real('x1').notNull(),
    y1: real('y1').notNull(),
    x2: real('x2').notNull(),
    y2: real('y2').notNull(),
    pinNumber: integer('pin_number'),
    /** A part of the state that owns the photo. */
    partId: text('part_id').references(() => parts.id, { onDelete: 'set null' }),
    z: integer('z').notNull()
  },
  table => [
    index('markup_photo_id_z').on(table.photoId, table.z),
    index('markup_part_id').on(table.partId),
    check('markup_kind', isOneOf(table.kind, MARKUP_KINDS)),
    check('markup_color', isOneOf(table.color, MARKUP_COLORS)),
    check('markup_x1', isInRange(table.x1, 0, 1)),
    check('markup_y1', isInRange(table.y1, 0, 1)),
    check('markup_x2', isInRange(table.x2, 0, 1)),
    check('markup_y2', isInRange(table.y2, 0, 1)),
    check('markup_pin_number', sql`(${table.kind} = 'pin') = (${table.pinNumber} is not null)`),
    check('markup_part_link', sql`${table.kind} = 'pin' or ${table.partId} is null`)
  ]
);

export type CapturedState = typeof states.$inferSelect;
export type PartRow = typeof parts.$inferSelect;
export type Markup = typeof markup.$inferSelect;
