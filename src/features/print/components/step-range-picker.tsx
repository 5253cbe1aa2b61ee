import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { MAX_PRINTED_STEP_COUNT } from '@/features/print/print-limits';
import { getLongestRange, type StepRange } from '@/features/print/print-settings';

function StepperRow(props: ComponentProps<typeof Stepper>): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2 pr-2 pl-3.5">
      <Text aria-hidden variant="bodyStrong" className="flex-1">
        {props.label}
      </Text>
      <Stepper {...props} />
    </View>
  );
}

interface StepRangePickerProps {
  stepCount: number;
  range: StepRange;
  onChange: (range: StepRange) => void;
}

export function StepRangePicker({
  stepCount,
  range,
  onChange
}: StepRangePickerProps): ReactElement {
  const { firstStep } = range;
  const explanation =
    stepCount > MAX_PRINTED_STEP_COUNT
      ? `One PDF holds up to ${MAX_PRINTED_STEP_COUNT} steps. This guide has ${stepCount}, so choose which ones to print.`
      : 'This guide has too much text for one PDF, so choose which steps to print.';

  return (
    <>
      <SectionHeader title="Steps" />
      <Text variant="small" tone="muted" className="mb-2">
        {explanation}
      </Text>
      <Card>
        <StepperRow
          label="First step"
          value={firstStep}
          min={1}
          max={stepCount}
          onChange={step => onChange(getLongestRange(step, stepCount))}
        />
        <Divider />
        <StepperRow
          label="Last step"
          value={range.lastStep}
          min={firstStep}
          max={getLongestRange(firstStep, stepCount).lastStep}
          onChange={lastStep => onChange({ firstStep, lastStep })}
        />
      </Card>
    </>
  );
}
