import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { CardSegment } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen, useInsetListContentStyle } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import licenses from '@/features/settings/licenses.json';
import { useIsLargeText } from '@/theme/font-scale';

// A package name has no spaces, so above this scale it wraps in the middle of a word.
const MAX_NAME_FONT_SCALE = 1.8;

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen(): ReactElement {
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const contentStyle = useInsetListContentStyle();
  const isLargeText = useIsLargeText();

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
              maxTitleFontScale={MAX_NAME_FONT_SCALE}
              hasChevron={!isLargeText}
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
