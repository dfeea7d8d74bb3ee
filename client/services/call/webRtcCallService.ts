import { createCallSession, type CallSession } from './callSession';
import { createCallStore } from './callStore';
import { buildVideoConstraints, openLocalMedia } from './localMedia';
import type { CallEndReason, CallService } from './types';
import type { LocalStream, WebRtcPrimitives } from './webRtcPrimitives';

/** Both members are absent while `getUserMedia` is pending. */
interface ActiveCall {
  localStream?: LocalStream;
  session?: CallSession;
}

/** Peer-to-peer calls, signalled over the account's event socket. */
export function createWebRtcCallService(webRtc: WebRtcPrimitives): CallService {
  const store = createCallStore();
  let activeCall: ActiveCall | null = null;

  function endCall(reason: CallEndReason) {
    activeCall?.session?.close();
    if (activeCall?.localStream) webRtc.releaseStream(activeCall.localStream);
    activeCall = null;
    store.endCall(reason);
  }

  function leave() {
    activeCall?.session?.sendHangUp();
    endCall('left');
  }

  function mute(isMuted: boolean) {
    for (const track of activeCall?.localStream?.getAudioTracks() ?? []) {
      track.enabled = !isMuted;
    }
    store.updateCall({ isMuted });
  }

  return {
    ...store.reader,
    VideoView: webRtc.VideoView,
    leave,
    mute,
    async join(access, socket) {
      leave();
      const call: ActiveCall = {};
      activeCall = call;
      store.startCall();

      const media = await openLocalMedia(webRtc);
      if (activeCall !== call) {
        if (media.stream) webRtc.releaseStream(media.stream);
        return;
      }
      if (!media.stream) return endCall(media.failure);

      const localStream = media.stream;
      call.localStream = localStream;
      call.session = createCallSession({
        access,
        socket,
        localStream,
        createPeerConnection: webRtc.createPeerConnection,
        onChange: (state) => store.updateCall({ ...state, localStream }),
        onEnd: endCall,
      });
      call.session.start();
      // The user may have muted while the microphone was opening.
      mute(store.reader.getState().isMuted);
    },
    async switchCamera() {
      const call = activeCall;
      const track = call?.localStream?.getVideoTracks()[0];
      if (!track) return;
      const isFrontCamera = !store.reader.getState().isFrontCamera;
      await track.applyConstraints(buildVideoConstraints(isFrontCamera));
      if (activeCall === call) store.updateCall({ isFrontCamera });
    },
  };
}
