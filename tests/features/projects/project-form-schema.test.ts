import { projectFormSchema } from '@/features/projects/project-form-schema';

function getTitleError(title: string) {
  const result = projectFormSchema.safeParse({ title, direction: 'build', description: '' });
  return result.error?.issues[0].message;
}

it('rejects a title of only whitespace', () => {
  expect(getTitleError('   ')).toBe('Enter a title');
});

it('rejects a title of 81 characters', () => {
  expect(getTitleError('a'.repeat(81))).toBe('Use 80 characters or fewer');
});

it('counts an emoji as one character', () => {
  expect(getTitleError('🔧'.repeat(80))).toBeUndefined();
});
