import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useReduceMotion } from '@/theme/use-reduce-motion';

const listeners = Object.fromEntries(jest.mocked(AccessibilityInfo.addEventListener).mock.calls);

it('reports a change of the setting to a component that mounts after it', () => {
  Reflect.apply(listeners.reduceMotionChanged, undefined, [true]);

  const { result } = renderHook(useReduceMotion);

  expect(result.current).toBe(true);
});
