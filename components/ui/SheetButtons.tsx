import type { ComponentProps, ReactElement } from 'react';

import { Button, ButtonRow, grow } from './Button';
import { useSheets } from './SheetHost';

interface SheetButtonsProps extends ComponentProps<typeof Button> {
  cancelLabel?: string;
  /** Leaves the step by default. */
  onCancel?(): void;
}

/** A sheet's main button, with the way out beside it. */
export function SheetButtons({ cancelLabel = 'Cancel', onCancel, ...main }: SheetButtonsProps): ReactElement {
  const { back } = useSheets();
  return (
    <ButtonRow>
      <Button label={cancelLabel} look="outlined" style={grow.minor} onPress={onCancel ?? back} />
      <Button style={grow.major} {...main} />
    </ButtonRow>
  );
}

/** For a step that has nothing to save. */
export function BackButton(): ReactElement {
  return <Button label="Go back" look="outlined" onPress={useSheets().back} />;
}
