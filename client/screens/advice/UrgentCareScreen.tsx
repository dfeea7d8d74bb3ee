import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING, type Tone, TONES } from '@/constants/theme';
import {
  EMERGENCY_NUMBERS,
  EMERGENCY_SIGNS,
  PROMPT_APPOINTMENT_SIGNS,
  SAME_DAY_SIGNS,
  type WarningSign,
} from '@/constants/urgentCare';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { getCountryName } from '@/lib/profile/countries';

export function UrgentCareScreen() {
  return (
    <Screen footer={<EmergencyCall />}>
      <Text color="textSecondary">
        Never put these signs down to your period or to endometriosis.
      </Text>
      <SignsCard
        icon="phone-call"
        tone="primary"
        title="Call emergency services"
        subtitle="Right away"
        signs={EMERGENCY_SIGNS}
      />
      <SignsCard
        icon="clock"
        tone="warning"
        title="Get medical advice now"
        subtitle="From a doctor or an urgent care line"
        signs={SAME_DAY_SIGNS}
      />
      <SignsCard
        icon="calendar"
        tone="neutral"
        title="See a doctor soon"
        subtitle="In the next few days"
        signs={PROMPT_APPOINTMENT_SIGNS}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Avens is not an emergency service.
      </Text>
    </Screen>
  );
}

function EmergencyCall() {
  const { links } = useServices();
  const { country = '' } = useUser();
  const [hasDialFailed, setHasDialFailed] = useState(false);
  const phoneNumber = EMERGENCY_NUMBERS.get(country);
  if (!phoneNumber)
    return (
      <Banner
        tone="primary"
        icon="phone"
        message="In an emergency, call your local emergency number."
      />
    );
  return (
    <>
      {hasDialFailed && (
        <Banner
          tone="primary"
          icon="phone-off"
          message={`This device cannot place the call. Dial ${phoneNumber} from any phone.`}
        />
      )}
      <Button
        icon="phone"
        label={`Call ${phoneNumber}`}
        onPress={() => links.dialNumber(phoneNumber).catch(() => setHasDialFailed(true))}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Emergency number · {getCountryName(country)}
      </Text>
    </>
  );
}

interface SignsCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  signs: WarningSign[];
}

function SignsCard({ icon, tone, title, subtitle, signs }: SignsCardProps) {
  const { background, icon: color } = TONES[tone];
  return (
    <Card background={background} style={{ gap: 0, padding: 0 }}>
      <Row gap="md" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
        <Icon name={icon} size={22} color={color} />
        <Column grow>
          <Text role="heading" variant="subheading" color={color}>
            {title}
          </Text>
          <Text variant="caption" color={color}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      <ListCard>
        {signs.map((sign) => (
          <ListRow key={sign.title} title={sign.title} subtitle={sign.detail} />
        ))}
      </ListCard>
    </Card>
  );
}
