import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RADII, SPACING } from '@/constants/theme';
import { useSwitchCameraMutation } from '@/hooks/useCall';
import { useServices } from '@/hooks/useServices';
import type { CallState } from '@/services/call/types';

const CONTROL_SIZE = 60;

export function CallControls({ state }: { state: CallState | undefined }) {
  const navigation = useNavigation();
  const { call } = useServices();
  const switchMutation = useSwitchCameraMutation();
  const isMuted = state?.isMuted ?? false;
  return (
    <>
      {switchMutation.isError && (
        <Banner icon="camera-off" message="The other camera could not be opened." />
      )}
      <Card
        background="heroMuted"
        gap="lg"
        style={{
          flexDirection: 'row',
          alignSelf: 'center',
          padding: SPACING.md,
          borderRadius: RADII.pill,
        }}
      >
        <IconButton
          size={CONTROL_SIZE}
          icon={isMuted ? 'mic-off' : 'mic'}
          label={isMuted ? 'Unmute' : 'Mute'}
          color={isMuted ? 'onAccent' : 'onHero'}
          background={isMuted ? 'accent' : 'onHeroMuted'}
          isDisabled={!state}
          onPress={() => call.mute(!isMuted)}
        />
        <IconButton
          size={CONTROL_SIZE}
          icon="refresh-cw"
          label="Switch camera"
          color="onHero"
          background="onHeroMuted"
          isDisabled={!state?.localStream || switchMutation.isPending}
          onPress={() => switchMutation.mutate()}
        />
        <IconButton
          size={CONTROL_SIZE}
          icon="phone-off"
          label="Hang up"
          color="onPrimary"
          background="primary"
          // Without a state there is no call to leave yet, and closing the screen abandons the join.
          onPress={state ? call.leave : navigation.goBack}
        />
      </Card>
    </>
  );
}
