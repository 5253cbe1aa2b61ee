import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { CardSegment } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen, useInsetListContentStyle } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import licenses from '@/features/settings/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen(): ReactElement {
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const contentStyle = useInsetListContentStyle();

  return (
    <Screen scrollsUnderHomeBar>
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Text tone="muted" className="pt-1 pb-4">
            Putback is built with this open-source software.
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={licenses.packages.length}>
            <ListRow
              title={item.name}
              subtitle={[item.version, item.license].filter(Boolean).join(' · ')}
              hasChevron
              onPress={() => setSelectedPackage(item)}
            />
          </CardSegment>
        )}
      />
      {selectedPackage && (
        <Sheet isOpen title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          {selectedPackage.copyright !== '' && (
            <Text variant="label">{selectedPackage.copyright}</Text>
          )}
          <Text variant="small">{licenses.texts[selectedPackage.textIndex]}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
