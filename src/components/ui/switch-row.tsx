import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ListRow } from '@/components/ui/list-row';
import { mergeClassNames } from '@/theme/merge-class-names';
import { SPRINGS } from '@/theme/motion';
import { useReduceMotion } from '@/theme/use-reduce-motion';

const THUMB_TRAVEL_PX = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const isMotionReduced = useReduceMotion();
  const offset = isOn ? THUMB_TRAVEL_PX : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isMotionReduced ? offset : withSpring(offset, SPRINGS.control) }]
  }));

  return (
    <View
      className={mergeClassNames(
        'h-7 w-12 flex-row items-center rounded-full border px-0.75',
        isOn ? 'border-primary bg-primary' : 'border-muted-foreground bg-muted'
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={mergeClassNames(
            'h-5 w-5 rounded-full',
            isOn ? 'bg-white' : 'bg-muted-foreground'
          )}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  maxTitleFontScale?: number;
  className?: string;
}

/** The whole row is the switch. Outside a `Card`, `-mx-3.5` aligns it with the gutters. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
