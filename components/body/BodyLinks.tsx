import { memo, type ReactElement } from 'react';

import { MarkGlyph } from '@/components/figure/MarkGlyph';
import { Button } from '@/components/ui/Button';
import { goTo } from '@/components/ui/navigation';
import { lumpsToCheck } from '@/lib/rules/skin/lumps';
import { useApp } from '@/lib/state/store';
import { counted } from '@/lib/wording/words';

/** The ways to Skin and to Coming up. A diamond takes the place of Skin's icon when a lump is due a check. */
export const BodyLinks = memo(function BodyLinks(): ReactElement {
  const due = useApp(({ logbook, now }) => lumpsToCheck(logbook.skinMarks, now).length);
  return (
    <>
      <Button
        compact
        look="tinted"
        icon={due > 0 ? <MarkGlyph points={20} /> : 'bandage-outline'}
        label="Skin"
        spoken={due > 0 ? `Skin, ${counted(due, 'lump')} due a check` : undefined}
        onPress={() => goTo('/skin')}
        testID="open-skin"
      />
      <Button
        compact
        look="tinted"
        icon="calendar-outline"
        label="Coming up"
        onPress={() => goTo('/coming-up')}
        testID="open-coming-up"
      />
    </>
  );
});
