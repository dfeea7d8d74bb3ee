import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { createCallStore } from '@/services/call/callStore';
import type { CallService, CallStream, VideoViewProps } from '@/services/call/types';

const LOCAL_STREAM: CallStream = { id: 'local' };
const REMOTE_STREAM: CallStream = { id: 'remote' };
const REMOTE_JOIN_DELAY_MS = 3000;

/** Each control does nothing outside a call. */
interface FakeCallService extends CallService {
  connectRemote(): void;
  dropConnection(): void;
  hangUpRemote(): void;
  denyPermission(): void;
}

function PlaceholderVideoView({ stream, style }: VideoViewProps) {
  const isLocal = stream === LOCAL_STREAM;
  return (
    <View style={[styles.placeholder, isLocal ? styles.local : styles.remote, style]}>
      <Feather name="user" size={isLocal ? 40 : 120} color={PALETTES.dark.onHeroSecondary} />
    </View>
  );
}

/** Calls for Expo Go, which has no WebRTC. The other participant joins after a moment. */
export function createFakeCallService(): FakeCallService {
  const store = createCallStore();
  let remoteJoinTimer: ReturnType<typeof setTimeout> | undefined;

  function connectRemote() {
    store.updateCall({ status: 'connected', remoteStream: REMOTE_STREAM });
  }

  return {
    ...store.reader,
    VideoView: PlaceholderVideoView,
    async join() {
      store.startCall();
      store.updateCall({ status: 'waiting', localStream: LOCAL_STREAM });
      clearTimeout(remoteJoinTimer);
      remoteJoinTimer = setTimeout(connectRemote, REMOTE_JOIN_DELAY_MS);
    },
    leave: () => store.endCall('left'),
    mute: (isMuted) => store.updateCall({ isMuted }),
    async switchCamera() {
      store.updateCall({ isFrontCamera: !store.reader.getState().isFrontCamera });
    },
    connectRemote,
    dropConnection: () => store.updateCall({ status: 'reconnecting', remoteStream: null }),
    hangUpRemote: () => store.endCall('remoteLeft'),
    denyPermission: () => store.endCall('permissionDenied'),
  };
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  local: { backgroundColor: PALETTES.dark.onHeroMuted },
  remote: { backgroundColor: PALETTES.dark.heroMuted },
});
