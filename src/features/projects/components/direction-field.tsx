import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { PROJECT_DIRECTIONS, type ProjectDirection } from '@/db/schema/enums';
import { DIRECTION_ICONS } from '@/features/projects/direction-icons';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';
import { useIsLargeText } from '@/theme/font-scale';

const DIRECTION_DESCRIPTIONS: Record<ProjectDirection, string> = {
  teardown: 'Take it apart, then follow it backwards',
  build: 'Make it once, then repeat it'
};

interface DirectionFieldProps {
  value: ProjectDirection;
  onChange: (direction: ProjectDirection) => void;
}

export function DirectionField({ value, onChange }: DirectionFieldProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-1.5">
      <Text variant="label">Direction</Text>
      <View
        role="radiogroup"
        aria-label="Direction"
        className={isLargeText ? 'gap-3' : 'flex-row gap-3'}
      >
        {PROJECT_DIRECTIONS.map(direction => (
          <OptionCard
            key={direction}
            layout="column"
            icon={DIRECTION_ICONS[direction]}
            title={DIRECTION_LABELS[direction]}
            description={DIRECTION_DESCRIPTIONS[direction]}
            className={isLargeText ? undefined : 'flex-1'}
            isSelected={direction === value}
            onPress={() => onChange(direction)}
          />
        ))}
      </View>
    </View>
  );
}
