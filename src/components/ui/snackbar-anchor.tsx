import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { omit } from 'es-toolkit/object';
import { use, useEffect, useId, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';

interface Anchor {
  heightPx: number;
  isFocused: boolean;
}

// In mount order, so the anchor of a sheet follows the anchor of the screen below it.
const useAnchorsById = create<Record<string, Anchor>>(() => ({}));

/** A view for the controls that end at the bottom safe-area inset. The snackbar stays above it. */
export function SnackbarAnchor({ children, onLayout, ...props }: ViewProps): ReactElement {
  const [heightPx, setHeightPx] = useState(0);
  // The failure screens render outside the navigator.
  const isInNavigator = use(NavigationContext) !== undefined;

  function handleLayout(event: LayoutChangeEvent): void {
    setHeightPx(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View onLayout={handleLayout} {...props}>
      {children}
      {isInNavigator && <AnchorRegistration heightPx={heightPx} />}
    </View>
  );
}

function AnchorRegistration({ heightPx }: Pick<Anchor, 'heightPx'>): null {
  const anchorId = useId();
  const isFocused = useIsFocused();

  useEffect(() => {
    useAnchorsById.setState({ [anchorId]: { heightPx, isFocused } });
  }, [anchorId, heightPx, isFocused]);

  useEffect(
    () => () => useAnchorsById.setState(anchors => omit(anchors, [anchorId]), true),
    [anchorId]
  );

  return null;
}

/** Returns the height of the focused screen's topmost `SnackbarAnchor`, or 0 without one. */
export function useSnackbarAnchorHeight(): number {
  return useAnchorsById(
    anchors => Object.values(anchors).findLast(anchor => anchor.isFocused)?.heightPx ?? 0
  );
}
