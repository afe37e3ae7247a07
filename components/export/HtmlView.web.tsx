import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SCREEN_PAGE } from '@/lib/report/paper';
import { space } from '@/lib/theme';

import type { HtmlViewProps } from './htmlViewProps';

const ZOOMS = [1, 1.5, 2.25, 3];

/** A frame cannot be pinched by itself, so it has buttons to zoom. */
export function HtmlView({ html, width, interactive }: HtmlViewProps): ReactElement {
  const [step, setStep] = useState(0);
  const scale = (width / SCREEN_PAGE.width) * ZOOMS[step];
  return (
    <View style={{ flex: 1, width }}>
      <div
        style={{ flex: '1 1 0', minHeight: 0, overflowX: 'auto', overflowY: 'hidden' }}
        inert={!interactive}
      >
        <div style={{ width: width * ZOOMS[step], height: '100%', overflow: 'hidden' }}>
          <iframe
            title="Preview of the report"
            srcDoc={html}
            scrolling={interactive ? undefined : 'no'}
            data-testid={interactive ? 'report-document' : 'report-page-one'}
            style={{
              width: SCREEN_PAGE.width,
              height: `${100 / scale}%`,
              border: 0,
              colorScheme: 'light',
              transform: `scale(${scale})`,
              transformOrigin: '0 0',
            }}
          />
        </div>
      </div>
      {interactive && (
        <View style={styles.zoom}>
          <Button
            compact
            look="outlined"
            label="Zoom out"
            disabled={step === 0}
            onPress={() => setStep(step - 1)}
          />
          <Button
            compact
            label="Zoom in"
            disabled={step === ZOOMS.length - 1}
            onPress={() => setStep(step + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, padding: space.sm },
});
