import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { PROJECT_DIRECTIONS, type ProjectDirection } from '@/db/schema/enums';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';

const DIRECTION_OPTIONS = {
  teardown: { icon: Wrench, description: 'Take it apart, then follow it backwards' },
  build: { icon: Hammer, description: 'Make it once, then repeat it' }
};

interface DirectionFieldProps {
  value: ProjectDirection;
  onChange: (direction: ProjectDirection) => void;
}

export function DirectionField({ value, onChange }: DirectionFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Direction</Text>
      <View role="radiogroup" aria-label="Direction" className="flex-row gap-3">
        {PROJECT_DIRECTIONS.map(direction => (
          <OptionCard
            key={direction}
            layout="column"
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
