import { createSafeFileName } from '@/lib/file-name';

it.each([
  ['keeps letters of any script', 'Café 収音機 🔧', 'Café 収音機 🔧.pdf'],
  ['replaces separators and reserved characters', 'AM/FM: "radio"\\?', 'AM FM radio.pdf'],
  ['replaces control characters', 'Desk\n\u202eradio', 'Desk radio.pdf'],
  ['removes leading and trailing dots', '../.radio.', 'radio.pdf'],
  ['replaces consecutive dots', 'Wait...what', 'Wait what.pdf'],
  ['changes a Windows device name', 'Aux', 'Aux_.pdf'],
  ['replaces half of a surrogate pair', 'Radio \ud83d', 'Radio \ufffd.pdf'],
  ['falls back to a default when nothing remains', '???', 'Project.pdf']
])('%s', (_, title, expectedName) => {
  expect(createSafeFileName(title, 'pdf')).toBe(expectedName);
});

it('shortens a long name between characters', () => {
  expect(createSafeFileName('🔧'.repeat(80), 'putback')).toBe(`${'🔧'.repeat(60)}.putback`);
});
