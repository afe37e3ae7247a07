import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goTo } from '@/components/ui/navigation';
import { usePalette } from '@/components/ui/palette';
import { Touch } from '@/components/ui/Touch';
import { MARGIN_SOURCE } from '@/lib/platform/pdf';
import { pageOneHtml } from '@/lib/report/document';
import { SCREEN_PAGE, screenPageHeight } from '@/lib/report/paper';
import type { Report } from '@/lib/report/report';
import { LIGHT, size, space } from '@/lib/theme';

import { HtmlView } from './HtmlView';

/** Of a phone's height, what the rest of the Export screen takes. */
const AROUND_THE_PAGE = 432;
const LEAST_HEIGHT = 300;

/** Page one, as large as leaves the whole screen in sight. */
export function PagePreview({ report }: { report: Report }): ReactElement {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const html = useMemo(() => pageOneHtml(report, MARGIN_SOURCE), [report]);
  const shape = SCREEN_PAGE.width / screenPageHeight(report.options.paper);
  const room = Math.min(window.width, size.contentWidth) - 2 * space.lg;
  const width = Math.floor(
    Math.min(room, Math.max(window.height - top - bottom - AROUND_THE_PAGE, LEAST_HEIGHT) * shape),
  );
  return (
    <Touch
      role="button"
      aria-label="Page one of the PDF. Read it all"
      onPress={() => goTo('/report')}
      style={{
        alignSelf: 'center',
        width,
        height: width / shape,
        backgroundColor: LIGHT.card,
        boxShadow: usePalette().shadow,
      }}
      testID="preview-pdf"
    >
      <HtmlView html={html} width={width} />
    </Touch>
  );
}
