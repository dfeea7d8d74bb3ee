import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompact } from '@/components/useIsCompact';
import { RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useHasPassed } from '@/hooks/useClock';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { formatDate } from '@/lib/date/formatDate';
import type { Appointment } from '@/services/api/generated';
import type { CallState } from '@/services/call/types';
import { useColors } from '@/theme/useColors';

import { CallControls } from './CallControls';

const LEAVE_CONFIRMATION = {
  title: 'Leave the call?',
  message: 'This ends the call for both of you.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};
// This screen does not scroll, so its text scales less.
const MAX_FONT_SCALE = 1.2;

interface ActiveCallProps {
  appointment: Appointment;
  /** Undefined until the server grants access. */
  state: CallState | undefined;
  remoteName: string;
}

export function ActiveCall({ appointment, state, remoteName }: ActiveCallProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { role } = useUser();
  const { VideoView } = useServices().call;
  const colors = useColors();
  const isCompact = useIsCompact();
  const waitingMessage = useHasPassed(appointment.startsAt)
    ? `You can keep waiting. The call stays open until ${formatDate(appointment.joinClosesAt, 'time')}.`
    : 'The call starts as soon as you are both here.';
  const { title, message } = describeStatus(state?.status, remoteName, waitingMessage);
  useAnnouncement(title);
  // Android's back action would otherwise end a call in progress.
  useDiscardPrompt(
    state?.status === 'connected' || state?.status === 'reconnecting',
    LEAVE_CONFIRMATION,
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.heroBackground }]}>
      {isFocused && <StatusBar style="light" />}
      {state?.remoteStream && (
        <VideoView stream={state.remoteStream} style={StyleSheet.absoluteFill} />
      )}
      <SafeAreaView style={styles.overlay}>
        <Row align="flex-start" gap="md">
          <Column grow gap="sm" align="flex-start">
            <Card background="heroMuted" style={styles.nameCard}>
              <Text
                role="heading"
                weight="semibold"
                color="onHero"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {remoteName}
              </Text>
              <Text
                variant="caption"
                color="onHeroSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {state?.remoteStream ? title : 'Video call'}
              </Text>
            </Card>
            {state?.isMuted && <Tag tone="accent" icon="mic-off" label="You are muted" />}
          </Column>
          <View
            style={[
              styles.preview,
              {
                width: isCompact ? 80 : 108,
                backgroundColor: colors.heroMuted,
                borderColor: colors.onHeroSecondary,
              },
            ]}
          >
            {state?.localStream && (
              <VideoView
                isOverlay
                stream={state.localStream}
                isMirrored={state.isFrontCamera}
                style={styles.fill}
              />
            )}
          </View>
        </Row>
        <Column grow align="center" justify="center" gap="lg">
          {!state?.remoteStream && (
            <>
              {!isCompact && (
                <Card background="heroMuted" style={styles.avatarRing}>
                  <Avatar name={remoteName} tone="success" size={104} />
                </Card>
              )}
              <Column gap="sm">
                <Text
                  variant="heading"
                  color="onHero"
                  align="center"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {title}
                </Text>
                <Text color="onHeroSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {message}
                </Text>
              </Column>
            </>
          )}
        </Column>
        {role === 'midwife' && state && (
          <Button
            variant="secondary"
            size="small"
            icon="file-text"
            label="Summary"
            style={styles.summaryButton}
            onPress={() =>
              navigation.navigate('PatientSummary', { patientId: appointment.patientId })
            }
          />
        )}
        <CallControls state={state} />
      </SafeAreaView>
    </View>
  );
}

function describeStatus(
  status: CallState['status'] | undefined,
  remoteName: string,
  waitingMessage: string,
): { title: string; message?: string } {
  switch (status) {
    case 'waiting':
      return { title: `Waiting for ${remoteName}`, message: waitingMessage };
    case 'connecting':
      return { title: 'Connecting', message: `${remoteName} has joined.` };
    case 'connected':
      return { title: 'Connected' };
    case 'reconnecting':
      return {
        title: 'Reconnecting',
        message: 'The connection dropped. Stay here and the call will carry on.',
      };
    default:
      return { title: 'Getting ready', message: 'Starting your camera and microphone.' };
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, gap: SPACING.md, padding: SCREEN_PADDING },
  nameCard: { gap: 0, maxWidth: '100%', paddingVertical: SPACING.sm, borderRadius: RADII.option },
  preview: { aspectRatio: 3 / 4, borderRadius: RADII.option, borderWidth: 2, overflow: 'hidden' },
  summaryButton: { alignSelf: 'center' },
  avatarRing: { borderRadius: RADII.pill },
});
