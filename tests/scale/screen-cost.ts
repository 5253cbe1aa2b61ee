import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { View } from 'react-native';

import type { TestServices } from '@tests/support/create-test-services';

export function getTopScreen() {
  return screen.UNSAFE_root.findAll(node => String(node.type) === 'RNSScreen').at(-1)!;
}

/** Returns the statements since the log was cleared, and what the top screen has mounted. */
export function measureScreenCost({ database }: Pick<TestServices, 'database'>) {
  const topScreen = getTopScreen();

  return {
    statementCount: database.statements.length,
    viewCount: topScreen.findAllByType(View).length,
    imageCount: topScreen.findAllByType(Image).length
  };
}
