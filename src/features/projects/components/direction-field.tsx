import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { PROJECT_DIRECTIONS, type ProjectDirection } from '@/db/schema/enums';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';

// Above this scale, "Teardown" does not fit in half of the narrowest screen.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.5;

const DIRECTION_OPTIONS = {
  teardown: { icon: Wrench, description: 'Take it apart, then follow it backwards' },
  build: { icon: Hammer, description: 'Make it once, then repeat it' }
};

interface DirectionFieldProps {
  value: ProjectDirection;
  onChange: (direction: ProjectDirection) => void;
}

export function DirectionField({ value, onChange }: DirectionFieldProps): ReactElement {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;

  return (
    <View className="gap-1.5">
      <Text variant="label">Direction</Text>
      <View
        role="radiogroup"
        aria-label="Direction"
        className={isSideBySide ? 'flex-row gap-3' : 'gap-3'}
      >
        {PROJECT_DIRECTIONS.map(direction => (
          <OptionCard
            key={direction}
            layout={isSideBySide ? 'column' : 'row'}
            title={DIRECTION_LABELS[direction]}
            isSelected={direction === value}
            onPress={() => onChange(direction)}
            {...DIRECTION_OPTIONS[direction]}
          />
        ))}
      </View>
    </View>
  );
}
