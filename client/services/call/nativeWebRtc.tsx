import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';

import type { VideoViewProps } from './types';
import type { WebRtcPrimitives } from './webRtcPrimitives';

const ANDROID_12_API_LEVEL = 31;

/** Without this permission, the call plays on the loudspeaker although earbuds are connected. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
}

function NativeVideoView({ stream, isMirrored, isOverlay, style }: VideoViewProps) {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={style}
    />
  );
}

/** Importing this module throws where the native module is absent, as in Expo Go. */
export const nativeWebRtc: WebRtcPrimitives = {
  async getUserMedia(constraints) {
    await requestBluetoothPermission();
    const stream = await mediaDevices.getUserMedia(constraints);
    // Routes audio to the loudspeaker or a headset, and keeps the screen on.
    InCallManager.start({ media: 'video' });
    return stream;
  },
  releaseStream(stream: MediaStream) {
    // `track.stop()` only disables a track here; `release()` frees the capturer.
    stream.release();
    InCallManager.stop();
  },
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  VideoView: NativeVideoView,
};
