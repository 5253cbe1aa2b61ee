import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TileButton } from '@/components/ui/tile-button';
import { Touchable } from '@/components/ui/touchable';
import { MARKUP_COLORS, MARKUP_KINDS, type MarkupColor } from '@/db/schema/enums';
import { MARKUP_KIND_ICONS } from '@/features/markup/components/markup-kind-icons';
import { MARKUP_KIND_LABELS } from '@/features/markup/editing/mark-labels';
import type { MarkupEditor } from '@/features/markup/hooks/use-markup-editor';
import { MARKUP_COLOR_STYLES } from '@/features/markup/markup-colors';
import { mergeClassNames } from '@/theme/merge-class-names';

export function EditorToolbar({ editor }: { editor: MarkupEditor }): ReactElement {
  const { scene, selectedMark } = editor;
  const activeColor = selectedMark?.color ?? scene.color;

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label="Colour" className="flex-row justify-around">
        {MARKUP_COLORS.map(color => (
          <ColorSwatch
            key={color}
            color={color}
            isSelected={color === activeColor}
            onPress={() => editor.selectColor(color)}
          />
        ))}
      </View>
      <View role="toolbar" aria-label="Tools" className="flex-row gap-2">
        {MARKUP_KINDS.map(kind => (
          <TileButton
            key={kind}
            role="radio"
            aria-checked={kind === scene.tool}
            isSelected={kind === scene.tool}
            icon={MARKUP_KIND_ICONS[kind]}
            label={MARKUP_KIND_LABELS[kind]}
            onPress={() => editor.selectTool(kind)}
          />
        ))}
        <TileButton
          icon={Trash}
          label="Delete"
          disabled={selectedMark === undefined}
          onPress={() => selectedMark && editor.deleteMark(selectedMark)}
        />
      </View>
    </View>
  );
}

interface ColorSwatchProps {
  color: MarkupColor;
  isSelected: boolean;
  onPress: () => void;
}

function ColorSwatch({ color, isSelected, onPress }: ColorSwatchProps): ReactElement {
  const { label, fill } = MARKUP_COLOR_STYLES[color];

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center rounded-full border-[3px]',
        isSelected ? 'border-white' : 'border-background'
      )}
    >
      <View className="h-9 w-9 rounded-full" style={{ backgroundColor: fill }} />
    </Touchable>
  );
}
