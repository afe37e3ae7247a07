import type { ComponentProps, ReactElement } from 'react';

import { Button, ButtonRow, grow } from './Button';
import { useSheets } from './SheetHost';

interface SheetButtonsProps extends ComponentProps<typeof Button> {
  cancelLabel?: string;
  /** Closes the sheet by default. */
  onCancel?(): void;
}

/** A sheet's main button, with the way out beside it. */
export function SheetButtons({ cancelLabel = 'Cancel', onCancel, ...main }: SheetButtonsProps): ReactElement {
  const { close } = useSheets();
  return (
    <ButtonRow>
      <Button label={cancelLabel} look="outlined" style={grow.minor} onPress={onCancel ?? close} />
      <Button style={grow.major} {...main} />
    </ButtonRow>
  );
}
