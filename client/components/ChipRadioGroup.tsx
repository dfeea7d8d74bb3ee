import { Chip } from './Chip';
import { Row } from './Layout';

interface ChipRadioGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  value: Value | null | undefined;
  /** Also called when the selected option is pressed again. */
  onPress: (option: Value) => void;
}

export function ChipRadioGroup<Value extends string>({
  accessibilityLabel,
  options,
  labels,
  value,
  onPress,
}: ChipRadioGroupProps<Value>) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={accessibilityLabel}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onPress(option)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
