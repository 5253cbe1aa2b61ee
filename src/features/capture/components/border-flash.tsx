import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const FLASH_DURATION_MS = 350;

/** Lights the viewfinder's border each time `eventCount` changes; visible from a distance. */
export function BorderFlash({ eventCount }: { eventCount: number }): ReactElement | null {
  const [expiredCount, setExpiredCount] = useState(eventCount);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredCount(eventCount), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [eventCount]);

  return eventCount === expiredCount ? null : (
    <View testID="border-flash" className="border-accent absolute inset-0 border-12" />
  );
}
