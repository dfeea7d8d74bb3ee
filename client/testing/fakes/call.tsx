import { View } from 'react-native';

import type { CallAccess } from '@/services/api/generated';
import { createCallStore } from '@/services/call/callStore';
import type { CallEndReason, CallService, VideoViewProps } from '@/services/call/types';

interface FakeCallService extends CallService {
  getJoinedAccess(): CallAccess | null;
  /** Makes each later `join` end with `reason`, or succeed again when it is null. */
  setJoinFailure(reason: CallEndReason | null): void;
  setStatus(status: 'starting' | 'waiting' | 'connecting' | 'reconnecting'): void;
  connectRemote(): void;
  endCall(reason: CallEndReason): void;
}

/** Its test id is `local-video` or `remote-video`. */
function FakeVideoView({ stream }: VideoViewProps) {
  return <View testID={`${stream.id}-video`} />;
}

export function createFakeCallService(): FakeCallService {
  const store = createCallStore();
  let joinedAccess: CallAccess | null = null;
  let joinFailure: CallEndReason | null = null;

  return {
    ...store.reader,
    VideoView: FakeVideoView,
    async join(access) {
      joinedAccess = access;
      store.startCall();
      if (joinFailure) return store.endCall(joinFailure);
      store.updateCall({ status: 'waiting', localStream: { id: 'local' } });
    },
    leave: () => store.endCall('left'),
    mute: (isMuted) => store.updateCall({ isMuted }),
    async switchCamera() {
      store.updateCall({ isFrontCamera: !store.reader.getState().isFrontCamera });
    },
    getJoinedAccess: () => joinedAccess,
    setJoinFailure(reason) {
      joinFailure = reason;
    },
    setStatus: (status) => store.updateCall({ status, remoteStream: null }),
    connectRemote: () => store.updateCall({ status: 'connected', remoteStream: { id: 'remote' } }),
    endCall: store.endCall,
  };
}
