import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

/** Free text that a patient or a midwife wrote, shown in full. */
export function NoteCard({ title, text }: { title: string; text: string }) {
  return (
    <Card gap="xs">
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
