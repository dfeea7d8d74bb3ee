import { Column, Row } from './Layout';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';
import { Text } from './Text';

/** A labelled bar, such as "Pain, 34 of 42". */
export function Meter({
  label,
  valueText,
  ...barProps
}: ProgressBarProps & { label: string; valueText: string }) {
  return (
    <Column gap="xs" accessible>
      <Row gap="md">
        <Text grow variant="caption" weight="medium">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {valueText}
        </Text>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}
