import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { useQuery } from '@/db/use-query';
import { sumPartQuantities } from '@/features/home/state-list.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function StateListHeading({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const partCount = useQuery(sumPartQuantities, projectId);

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
