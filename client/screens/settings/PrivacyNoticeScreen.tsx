import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const SECTIONS: { icon: IconName; title: string; body: string }[] = [
  {
    icon: 'database',
    title: 'What we store',
    body: 'Your email address, profile, answers, scores, diary, treatments, appointments, exams, quiz results and subscription status. We use them only to provide Avens, with your consent.',
  },
  {
    icon: 'eye',
    title: 'Who sees it',
    body: 'A midwife can read your summary while you have an appointment booked with her, and for 12 months after a consultation. She never sees diary notes, unfinished answers or billing. Settings lists each time she looks.',
  },
  {
    icon: 'smartphone',
    title: 'On this phone',
    body: 'Your health data is encrypted here and erased when you sign out. Your location is used only to sort centres and is never sent to us. Calls are not recorded.',
  },
  {
    icon: 'slash',
    title: 'No ads or trackers',
    body: 'Avens contains no advertising or analytics. Apple or Google handles your payment and receives no health data from us.',
  },
  {
    icon: 'trash-2',
    title: 'Your choices',
    body: 'Download your data or delete your account in Settings. Deleting withdraws your consent, and your records are erased within 30 days.',
  },
];

export function PrivacyNoticeScreen() {
  return (
    <Screen>
      {SECTIONS.map(({ icon, title, body }) => (
        <Card key={title}>
          <ListRow isDense icon={icon} title={title} />
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
