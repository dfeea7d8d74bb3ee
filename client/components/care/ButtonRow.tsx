import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  const size = useIsCompact() ? 'small' : 'regular';
  return (
    <Row wrap gap="sm">
      {buttons.map((button) => (
        <Button key={button.label} size={size} style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minWidth: '44%', paddingHorizontal: SPACING.md },
});
