import { sumBy } from 'es-toolkit/math';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import type { StateSummary } from '@/features/home/state-list.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface StateListHeadingProps {
  projectId: string;
  states: StateSummary[];
}

export function StateListHeading({ projectId, states }: StateListHeadingProps): ReactElement {
  const navigation = useAppNavigation();
  const partCount = sumBy(states, state => state.partCount);

  return (
    <SectionHeader title="States" className="mt-1 min-h-12">
      {partCount > 0 && (
        <Button
          label={`All parts (${partCount})`}
          variant="text"
          size="small"
          trailingIcon={ChevronRight}
          className="-mr-3 gap-0.5"
          onPress={() => navigation.navigate('AllParts', { projectId })}
        />
      )}
    </SectionHeader>
  );
}
