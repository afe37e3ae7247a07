import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import type { HtmlViewProps } from './htmlViewProps';

// An address outside the list would be handed to the system's browser, so all are let in and then refused.
const EVERY_ORIGIN = ['*'];
const isTheDocument = ({ url }: { url: string }): boolean => url === 'about:blank';
// iOS warns whenever it is given another array.
const NO_DETECTORS: ['none'] = ['none'];

/** Shows the report with no script, storage or navigation. */
export function HtmlView({ html, width, interactive = false }: HtmlViewProps): ReactElement {
  const [failed, setFailed] = useState(false);
  const fail = (): void => setFailed(true);
  if (failed) {
    return (
      <Notice
        tone="error"
        title="Couldn't show the report"
        detail="It can still be shared."
        testID="preview-error"
      >
        <Button
          compact
          look="outlined"
          icon="refresh"
          label="Retry"
          onPress={() => setFailed(false)}
          testID="preview-retry"
        />
      </Notice>
    );
  }
  return (
    <View style={{ flex: 1, width, pointerEvents: interactive ? 'auto' : 'none' }} aria-hidden={!interactive}>
      <WebView
        source={{ html }}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={isTheDocument}
        javaScriptEnabled={false}
        domStorageEnabled={false}
        cacheEnabled={false}
        dataDetectorTypes={NO_DETECTORS}
        // On iOS it would keep putting back the status bar's style from when it was made.
        autoManageStatusBarEnabled={false}
        textZoom={100}
        scrollEnabled={interactive}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
        testID={interactive ? 'report-document' : 'report-page-one'}
      />
    </View>
  );
}
