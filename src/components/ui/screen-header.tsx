import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/ui/header-button';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back arrow with a Close button that also goes back. */
  hasCloseButton?: boolean;
  /** The actions at the trailing edge. They render outside the screen's React context. */
  children?: ReactNode;
}

/** Configures the native header of the screen that renders it. */
export function ScreenHeader({ title, hasCloseButton = false, children }: ScreenHeaderProps): null {
  const navigation = useAppNavigation();
  const colorScheme = useScopedColorScheme();

  useLayoutEffect(() => {
    function renderButtons(buttons: ReactNode): ReactElement {
      return (
        <ColorSchemeScope colorScheme={colorScheme}>
          <View className="flex-row items-center">{buttons}</View>
        </ColorSchemeScope>
      );
    }

    // A second tap would otherwise pop the screen below too.
    function closeScreen(): void {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }

    const closeButton = <HeaderButton icon={X} label="Close" onPress={closeScreen} />;

    navigation.setOptions({
      title,
      headerLeft: hasCloseButton ? () => renderButtons(closeButton) : undefined,
      headerRight: children ? () => renderButtons(children) : undefined
    });
  }, [navigation, colorScheme, title, hasCloseButton, children]);

  return null;
}
