export type SliderTrackProps = {
  label: string;
  value: number;
  /** The value as shown and announced, such as "5 m". */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
};
