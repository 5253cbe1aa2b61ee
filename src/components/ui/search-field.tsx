import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

const DEBOUNCE_DELAY_MS = 120;

interface SearchFieldProps {
  /** The accessible name and, unless large text would clip it, the placeholder. */
  label: string;
  /** Debounced. The field holds its own text, so a keystroke renders nothing outside it. */
  onSearch: (query: string) => void;
  className?: string;
}

export function SearchField({ label, onSearch, className }: SearchFieldProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_DELAY_MS);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scheduleSearch(nextQuery);
  }

  function clearQuery(): void {
    changeQuery('');
    scheduleSearch.flush();
  }

  return (
    <View
      className={mergeClassNames(
        'border-border bg-card flex-row items-center rounded-md border pl-3',
        isFocused && 'border-accent',
        className
      )}
    >
      <Icon icon={Search} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        value={query}
        onChangeText={changeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={X} label="Clear search" tone="muted" onPress={clearQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, paddingHorizontal: 8 } });
