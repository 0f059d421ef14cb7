export interface MomentPickerProps {
  mode: 'time' | 'date';
  label: string;
  /** `HH:mm` or `YYYY-MM-DD`, on the wall clock and in no zone. */
  value: string;
  onChange: (value: string) => void;
}
