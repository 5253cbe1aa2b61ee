import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useModalRegistration } from '@/components/ui/modal-stack';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';
import { mergeClassNames } from '@/theme/merge-class-names';
import { FLOATING_SHADOW } from '@/theme/shadows';

const SCREEN_MARGIN_PX = 8;
const MAX_HEIGHT_FRACTION = 0.7;

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  /** The trigger's accessible name. */
  label: string;
  actions: readonly MenuAction[];
  icon?: LucideIcon;
  tone?: Tone;
}

/** An icon button that opens a short list of actions, in a header or in a row. */
export function ActionMenu({
  actions,
  icon = Ellipsis,
  ...triggerProps
}: ActionMenuProps): ReactElement {
  const colorScheme = useScopedColorScheme();

  return (
    <DropdownMenu.Root onOpenChange={() => Keyboard.dismiss()}>
      <DropdownMenu.Trigger asChild>
        <IconButton icon={icon} {...triggerProps} />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <ColorSchemeScope colorScheme={colorScheme}>
          <MenuContent actions={actions} />
        </ColorSchemeScope>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

function MenuContent({ actions }: Pick<ActionMenuProps, 'actions'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // In the dark scheme, a shadow does not separate the menu from a card below it.
  const surfaceClassName = useScopedColorScheme() === 'dark' ? 'bg-muted' : 'bg-card';
  useModalRegistration();

  return (
    <DropdownMenu.Overlay style={styles.overlay}>
      <DropdownMenu.Content
        align="end"
        insets={{
          top: insets.top + SCREEN_MARGIN_PX,
          bottom: insets.bottom + SCREEN_MARGIN_PX,
          left: SCREEN_MARGIN_PX,
          right: SCREEN_MARGIN_PX
        }}
      >
        <View
          className={mergeClassNames('border-border w-68 rounded-lg border p-1', surfaceClassName)}
          style={FLOATING_SHADOW}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={{ flexGrow: 0, maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
          >
            {actions.map(action => (
              <MenuItem key={action.label} {...action} />
            ))}
          </ScrollView>
        </View>
      </DropdownMenu.Content>
    </DropdownMenu.Overlay>
  );
}

function MenuItem({ label, icon, onSelect, isDestructive, disabled }: MenuAction): ReactElement {
  // The menu must unmount before its action opens another modal.
  function scheduleAction(): void {
    setTimeout(() => onSelect(), 0);
  }

  return (
    <DropdownMenu.Item asChild textValue={label} disabled={disabled} onPress={scheduleAction}>
      <Touchable
        role="menuitem"
        className="active:bg-border min-h-12 flex-row items-center gap-3 rounded-md px-3 py-2"
      >
        <Icon icon={icon} tone={isDestructive ? 'danger' : 'muted'} />
        <Text tone={isDestructive ? 'danger' : 'default'} className="flex-1 font-medium">
          {label}
        </Text>
      </Touchable>
    </DropdownMenu.Item>
  );
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes touches through a view whose background is fully transparent.
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' }
});
