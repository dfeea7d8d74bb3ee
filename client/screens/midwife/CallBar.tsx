import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Disc } from '@/components/Disc';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useCallState } from '@/hooks/useCall';
import { useServices } from '@/hooks/useServices';
import type { CallState } from '@/services/call/types';

// The bar is fixed over the content, so its text scales less.
const MAX_FONT_SCALE = 1.3;
const STATUS_LABELS: Record<CallState['status'], string> = {
  idle: 'Call ended',
  starting: 'Getting ready',
  waiting: 'Waiting in the call',
  connecting: 'Connecting',
  connected: 'You are on camera',
  reconnecting: 'Reconnecting',
  ended: 'Call ended',
};

/** Shows the call that continues on the previous screen, and returns to it. */
export function CallBar() {
  const navigation = useNavigation();
  const { VideoView } = useServices().call;
  const { status, remoteStream } = useCallState();
  return (
    <Touchable role="button" onPress={() => navigation.goBack()}>
      <Card background="heroCard" style={styles.bar}>
        {remoteStream ? (
          <View style={styles.preview}>
            <VideoView isOverlay stream={remoteStream} style={StyleSheet.absoluteFill} />
          </View>
        ) : (
          <Disc icon={status === 'ended' ? 'video-off' : 'video'} />
        )}
        <Column grow>
          <Text weight="semibold" color="onHero" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {STATUS_LABELS[status]}
          </Text>
          <Text variant="caption" color="onHeroSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Return to the call
          </Text>
        </Column>
        <Icon name="maximize-2" color="onHero" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  preview: { width: 52, height: 52, borderRadius: RADII.tile, overflow: 'hidden' },
});
