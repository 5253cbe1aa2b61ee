import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps
} from 'react-native';

import { SheetIdContext } from '@/components/ui/sheet-footer';
import { useScopedColorScheme, useThemeColors } from '@/theme/color-scheme';
import { DEFAULT_MAX_FONT_SCALE } from '@/theme/font-scale';
import { FONT_FAMILIES } from '@/theme/fonts';

interface TextInputHandle {
  focus(): void;
  blur(): void;
}

export interface TextInputProps extends Omit<NativeTextInputProps, 'className'> {
  ref?: Ref<TextInputHandle>;
}

/** A borderless input. Inside a `Sheet`, it moves the sheet above the keyboard. */
export function TextInput({ ref, style, ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const colorScheme = useScopedColorScheme();
  const inputRef = useRef<TextInputHandle | null | undefined>(null);
  const Input = use(SheetIdContext) === null ? NativeTextInput : BottomSheetTextInput;

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur()
  }));

  return (
    <Input
      ref={(input: TextInputHandle | null | undefined) => {
        inputRef.current = input;
      }}
      maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 13,
    fontFamily: FONT_FAMILIES.normal,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0
  }
});
