import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { usePreference } from '@/features/preferences/preferences';
import { SafetyNotice } from '@/features/settings/components/safety-notice';

/** Opens at each launch until the user accepts it. */
export function SafetyNoticeSheet(): ReactElement {
  const [hasAccepted, setHasAccepted] = usePreference('hasAcceptedSafetyNotice');
  const [isDismissed, setIsDismissed] = useState(false);

  function acceptNotice(): void {
    try {
      setHasAccepted(true);
    } catch {
      // Full storage must not block the app. The notice opens again at the next launch.
      setIsDismissed(true);
    }
  }

  return (
    <Sheet isOpen={!hasAccepted && !isDismissed} title="Safety notice">
      <SafetyNotice />
      <SheetFooter>
        <Button label="I understand" onPress={acceptNotice} />
      </SheetFooter>
    </Sheet>
  );
}
