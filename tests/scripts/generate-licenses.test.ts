import licenses from '@/features/settings/licenses.json';

import { dependencies } from '../../package.json';

describe('the output of npm run generate:licenses', () => {
  it('covers every direct dependency of a release build', () => {
    const listedNames = licenses.packages.map(({ name }) => name);

    const unlistedNames = Object.keys(dependencies).filter(name => !listedNames.includes(name));

    expect(unlistedNames).toEqual(['expo-dev-client']);
  });

  it("includes the bundled font's own license", () => {
    const { textIndex } = licenses.packages.find(({ name }) => name.endsWith('instrument-sans'));

    expect(licenses.texts[textIndex]).toContain('SIL Open Font License');
  });
});
