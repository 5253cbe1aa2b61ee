import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { useQuery } from '@/db/use-query';
import { countGuideParts } from '@/features/guide/guide-step.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function StateListHeading({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { totalQuantity } = useQuery(countGuideParts, projectId);

  return (
    <SectionHeader title="States" className="mt-1 min-h-12">
      {totalQuantity > 0 && (
        <Button
          label={`All parts (${totalQuantity})`}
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
