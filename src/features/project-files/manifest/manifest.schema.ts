import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';

import { GUIDE_ORDERS, MARKUP_COLORS, MARKUP_KINDS, PROJECT_DIRECTIONS } from '@/db/schema/enums';
import {
  MAX_CONTAINER_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_TITLE_LENGTH
} from '@/db/schema/limits';
import { FORMAT_VERSION } from '@/features/project-files/project-file-format';
import { trimToNull } from '@/lib/text';
import { replaceInvalidCharacters } from '@/lib/unicode';

// zod and SQLite both measure text in code points, so these limits equal the CHECK constraints.
const textSchema = z.string().overwrite(replaceInvalidCharacters).trim();
const noteSchema = textSchema.max(MAX_NOTE_LENGTH).nullish().transform(trimToNull);
const idSchema = z.guid().toLowerCase();
const optionalIdSchema = idSchema.nullable().default(null);
const fractionSchema = z.number().min(0).max(1);
const timeSchema = z
  .string()
  .transform(text => parseISO(text))
  .pipe(z.date());

/** Stops at the first invalid item. `z.array` would exhaust memory listing millions of issues. */
function createListSchema<TItem>(itemSchema: z.ZodType<TItem>): z.ZodType<TItem[]> {
  return z.array(z.unknown()).transform((values, context) => {
    const items: TItem[] = [];
    for (const value of values) {
      const result = itemSchema.safeParse(value);
      if (!result.success) {
        const [{ message, path }] = result.error.issues;
        context.addIssue({ code: 'custom', message, path: [items.length, ...path] });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}

const idListSchema = createListSchema(idSchema);

const projectSchema = z.object({
  id: idSchema,
  title: textSchema.min(1).max(MAX_TITLE_LENGTH),
  description: noteSchema,
  direction: z.enum(PROJECT_DIRECTIONS),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  coverPhotoId: optionalIdSchema
});

const stateSchema = z.object({
  id: idSchema,
  position: z.int().min(0),
  changeNote: noteSchema,
  containerLabel: textSchema.max(MAX_CONTAINER_LABEL_LENGTH).nullish().transform(trimToNull),
  primaryPhotoId: idSchema,
  detailPhotoIds: idListSchema.check(z.maxLength(2)),
  trayPhotoId: optionalIdSchema,
  createdAt: timeSchema
});

const partSchema = z.object({
  id: idSchema,
  stateId: idSchema,
  name: textSchema.min(1).max(MAX_PART_NAME_LENGTH),
  quantity: z.int().min(1).max(MAX_PART_QUANTITY),
  note: noteSchema
});

const markSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  kind: z.enum(MARKUP_KINDS),
  color: z.enum(MARKUP_COLORS),
  x1: fractionSchema,
  y1: fractionSchema,
  x2: fractionSchema,
  y2: fractionSchema,
  pinNumber: z.int().nullable().default(null),
  partId: optionalIdSchema,
  z: z.int32()
});

const photoSchema = z.object({
  id: idSchema,
  path: z.string().regex(/^photos\/[\w-]+\.jpg$/),
  width: z.int().min(1),
  height: z.int().min(1),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  bytes: z.int().min(1),
  createdAt: timeSchema
});

const guideRunSchema = z.object({
  order: z.enum(GUIDE_ORDERS),
  completedStateIds: idListSchema.transform(uniq),
  checkedPartIds: idListSchema.transform(uniq),
  runCount: z
    .int32()
    .min(0)
    .overwrite(runCount => Math.max(1, runCount))
});

/** Validates each field alone. `verifyReferences` validates the relations between them. */
export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  states: createListSchema(stateSchema),
  parts: createListSchema(partSchema),
  markup: createListSchema(markSchema),
  photos: createListSchema(photoSchema),
  guideRun: guideRunSchema.nullable().default(null)
});

/** The only field that every format version has. */
export const versionSchema = z.object({ formatVersion: z.number() });

export type Manifest = z.output<typeof manifestSchema>;
export type ManifestState = z.output<typeof stateSchema>;
export type ManifestMark = z.output<typeof markSchema>;
export type ManifestPhoto = z.output<typeof photoSchema>;
