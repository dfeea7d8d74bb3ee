import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Layout';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <Row wrap gap="sm">
      {buttons.map((button) => (
        <Button key={button.label} style={{ flexGrow: 1, minWidth: '46%' }} {...button} />
      ))}
    </Row>
  );
}
