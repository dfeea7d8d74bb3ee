import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { TextLink } from '@/components/TextLink';

import { LogSection } from './LogSection';

interface MultiSelectSectionProps<Value extends string> {
  title: string;
  /** Completes the accessibility labels of "More" and "Clear". */
  pluralNoun: string;
  options: readonly Value[];
  /** How many options show before "More"; selected ones always do. */
  collapsedCount?: number;
  labels: Record<Value, string>;
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectSection<Value extends string>({
  title,
  pluralNoun,
  options,
  collapsedCount = options.length,
  labels,
  values,
  onChange,
}: MultiSelectSectionProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A deselected chip stays visible, so that a mistaken tap can be undone.
  const [pressedOptions, setPressedOptions] = useState<Value[]>([]);
  const visibleOptions = options.filter(
    (option, index) =>
      isExpanded ||
      index < collapsedCount ||
      values.includes(option) ||
      pressedOptions.includes(option),
  );

  function toggleOption(option: Value): void {
    setPressedOptions([...pressedOptions, option]);
    onChange(
      values.includes(option) ? values.filter((value) => value !== option) : [...values, option],
    );
  }

  return (
    <LogSection
      title={title}
      accessory={
        values.length > 1 && (
          <TextLink
            label="Clear"
            accessibilityLabel={`Clear ${pluralNoun}`}
            color="textSecondary"
            onPress={() => onChange([])}
          />
        )
      }
    >
      <Row wrap gap="sm">
        {visibleOptions.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={labels[option]}
            isSelected={values.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
        {visibleOptions.length < options.length && (
          <Chip
            role="button"
            icon="chevron-down"
            label="More"
            accessibilityLabel={`More ${pluralNoun}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </LogSection>
  );
}
