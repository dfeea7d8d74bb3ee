import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';
import type { CallEndReason } from '@/services/call/types';

import { CallNotice } from './CallNotice';

interface EndedCallProps {
  reason: CallEndReason;
  remoteName: string;
  canRejoin: boolean;
  onRejoin: () => void;
}

export function EndedCall({ reason, remoteName, canRejoin, onRejoin }: EndedCallProps) {
  const navigation = useNavigation();
  const { links } = useServices();

  if (reason === 'permissionDenied') {
    return (
      <CallNotice
        illustration="locked"
        title="Allow your camera and microphone"
        message="A video call needs both. Turn them on for Avens in your phone's settings."
        action={{ label: 'Open settings', onPress: () => void links.openSettings() }}
      >
        <Button variant="plainOnHero" label="Try again" onPress={onRejoin} />
      </CallNotice>
    );
  }
  if (reason === 'mediaUnavailable') {
    return (
      <CallNotice
        illustration="error"
        title="Your camera did not start"
        message="Close any other app that is using the camera or microphone."
        action={{ label: 'Try again', onPress: onRejoin }}
      />
    );
  }
  const messages = {
    left: canRejoin
      ? 'Your camera and microphone are off.'
      : 'The call has closed. Your camera and microphone are off.',
    remoteLeft: `${remoteName} has left the call.`,
    refused: 'The call has closed, or you joined it on another device.',
  };
  return (
    <CallNotice
      illustration="call"
      title="Call ended"
      message={messages[reason]}
      action={{ label: 'Done', onPress: navigation.goBack }}
    >
      {canRejoin && (
        <Button variant="plainOnHero" icon="video" label="Rejoin call" onPress={onRejoin} />
      )}
    </CallNotice>
  );
}
