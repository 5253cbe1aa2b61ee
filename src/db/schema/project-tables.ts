import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  type AnySQLiteColumn
} from 'drizzle-orm/sqlite-core';

import { hasLengthUpTo, isInRange, isOneOf, TIMESTAMP_MODE } from '@/db/schema/columns';
import { PROJECT_DIRECTIONS } from '@/db/schema/enums';
import { MAX_NOTE_LENGTH, MAX_PHOTO_EDGE_PX, MAX_TITLE_LENGTH } from '@/db/schema/limits';

export const projects = sqliteTable(
  'projects',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    description: text('description'),
    direction: text('direction', { enum: PROJECT_DIRECTIONS }).notNull(),
    /** Null selects the default cover. */
    coverPhotoId: text('cover_photo_id').references((): AnySQLiteColumn => photos.id, {
      onDelete: 'set null'
    }),
    /** `createSearchText(title, description)`. */
    searchText: text('search_text').notNull(),
    createdAt: integer('created_at', TIMESTAMP_MODE).notNull(),
    updatedAt: integer('updated_at', TIMESTAMP_MODE).notNull(),
    lastOpenedAt: integer('last_opened_at', TIMESTAMP_MODE).notNull(),
    lastExportedAt: integer('last_exported_at', TIMESTAMP_MODE)
  },
  table => [
    index('projects_last_opened_at').on(table.lastOpenedAt),
    index('projects_cover_photo_id').on(table.coverPhotoId),
    check('projects_title', hasLengthUpTo(table.title, MAX_TITLE_LENGTH)),
    check('projects_description', hasLengthUpTo(table.description, MAX_NOTE_LENGTH)),
    check('projects_direction', isOneOf(table.direction, PROJECT_DIRECTIONS))
  ]
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** Relative to the document directory, as is `thumbnailPath`. */
    path: text('path').notNull(),
    thumbnailPath: text('thumbnail_path').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    sha256: text('sha256').notNull(),
    bytes: integer('bytes').notNull(),
    thumbnailBytes: integer('thumbnail_bytes').notNull(),
    createdAt: integer('created_at', TIMESTAMP_MODE).notNull()
  },
  table => [
    // Covers the storage totals, which then read no table rows.
    index('photos_project_id_bytes').on(table.projectId, table.bytes, table.thumbnailBytes),
    check('photos_width', isInRange(table.width, 1, MAX_PHOTO_EDGE_PX)),
    check('photos_height', isInRange(table.height, 1, MAX_PHOTO_EDGE_PX))
  ]
);

export type Project = typeof projects.$inferSelect;
export type Photo = typeof photos.$inferSelect;
