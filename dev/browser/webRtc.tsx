import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CallStream, VideoViewProps } from '@/services/call/types';
import type { WebRtcPrimitives } from '@/services/call/webRtcPrimitives';

// A video element plays a local stream's audio too, which would echo the microphone.
const localStreams = new WeakSet<CallStream>();

function BrowserVideoView({ stream, isMirrored, style }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const isLocal = localStreams.has(stream);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        data-testid={isLocal ? 'local-video' : 'remote-video'}
        autoPlay
        playsInline
        muted={isLocal}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}

export const browserWebRtc: WebRtcPrimitives = {
  async getUserMedia(constraints) {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    localStreams.add(stream);
    return stream;
  },
  releaseStream: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  VideoView: BrowserVideoView,
};
