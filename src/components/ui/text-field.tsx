import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { mergeClassNames } from '@/theme/merge-class-names';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string;
  className?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={mergeClassNames(
          'border-border bg-card rounded-md border',
          isFocused && 'border-accent',
          error && 'border-danger'
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          style={[props.multiline && styles.multiline, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      {message ? (
        <Text variant="small" tone={error ? 'danger' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, maxHeight: 200, textAlignVertical: 'top' }
});
