import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/chip';
import { useQuery } from '@/db/use-query';
import { getPartNameSuggestions } from '@/features/parts/part.repository';

interface PartNameSuggestionsProps {
  /** The part being edited, whose own name is not suggested. */
  partId: string;
  text: string;
  onSelect: (name: string) => void;
}

export function PartNameSuggestions({
  partId,
  text,
  onSelect
}: PartNameSuggestionsProps): ReactElement | null {
  // The query scans every part, so the keystroke renders first.
  const deferredText = useDeferredValue(text);
  const names = useQuery(getPartNameSuggestions, deferredText, partId);
  if (names.length === 0) {
    return null;
  }

  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      {names.map(name => (
        <ChipButton
          key={name}
          label={name}
          aria-label={`Use name ${name}`}
          className="py-1"
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
