import type { LocalStream, VideoConstraints, WebRtcPrimitives } from './webRtcPrimitives';

// react-native-webrtc rejects with a `SecurityError` that is not an instance of Error.
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

type LocalMediaResult =
  { stream: LocalStream } | { stream: null; failure: 'permissionDenied' | 'mediaUnavailable' };

export function buildVideoConstraints(isFrontCamera: boolean): VideoConstraints {
  const facingMode = isFrontCamera ? 'user' : 'environment';
  return { facingMode, width: 1280, height: 720, frameRate: 24 };
}

/** Opens the microphone and the front camera, or neither. */
export async function openLocalMedia(webRtc: WebRtcPrimitives): Promise<LocalMediaResult> {
  try {
    const stream = await webRtc.getUserMedia({ audio: true, video: buildVideoConstraints(true) });
    if (stream.getAudioTracks().length > 0 && stream.getVideoTracks().length > 0) return { stream };
    // When only one permission is refused, react-native-webrtc omits that track and resolves.
    webRtc.releaseStream(stream);
    return { stream: null, failure: 'permissionDenied' };
  } catch (error) {
    const isDenied = PERMISSION_ERROR_NAMES.includes((error as Pick<Error, 'name'>).name);
    return { stream: null, failure: isDenied ? 'permissionDenied' : 'mediaUnavailable' };
  }
}
