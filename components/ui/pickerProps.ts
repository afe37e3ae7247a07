export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'datetime';
  /** An instant. A browser gives NaN while it is half typed. */
  value: number;
  onChange(instant: number): void;
}
