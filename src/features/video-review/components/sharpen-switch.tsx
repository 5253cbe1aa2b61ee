import type { ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { SwitchRow } from '@/components/ui/switch-row';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { updateOpenDraft } from '@/features/video/draft.repository';

/** Up to this scale, the compact label wraps into two lines of one word. */
const MAX_COMPACT_FONT_SCALE = 1.3;

interface SharpenSwitchProps {
  draft: ReviewDraft;
  isCompact?: boolean;
}

export function SharpenSwitch({ draft, isCompact = false }: SharpenSwitchProps): ReactElement {
  const runTransaction = useTransaction();

  return (
    <SwitchRow
      label="Sharpen frames"
      description={isCompact ? undefined : 'Use the clearest frame near each marker'}
      value={draft.sharpen}
      maxTitleFontScale={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      className="-mx-3.5 -my-2"
      onChange={sharpen =>
        runTransaction(transaction => updateOpenDraft(transaction, draft.id, { sharpen }))
      }
    />
  );
}
