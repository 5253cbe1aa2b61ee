import { z } from 'zod';

import { PROJECT_DIRECTIONS } from '@/db/schema/enums';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/db/schema/limits';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer`);
}

export const projectFormSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title'),
  direction: z.enum(PROJECT_DIRECTIONS),
  description: createTextSchema(MAX_NOTE_LENGTH)
});
