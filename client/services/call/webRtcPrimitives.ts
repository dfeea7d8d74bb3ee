import type { IceServer } from '@/services/api/generated';

import type { CallService, CallStream } from './types';

// The subset of the W3C WebRTC API that calls use.

export interface MediaTrack {
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface VideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface LocalStream extends CallStream {
  getTracks(): MediaTrack[];
  getAudioTracks(): MediaTrack[];
  getVideoTracks(): MediaTrack[];
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface PeerConnectionEvents {
  connectionstatechange: unknown;
  icecandidate: { candidate: IceCandidate | null };
  track: { streams: readonly CallStream[] };
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addEventListener<Type extends keyof PeerConnectionEvents>(
    type: Type,
    listener: (event: PeerConnectionEvents[Type]) => void,
  ): void;
  addTrack(track: MediaTrack, stream: LocalStream): unknown;
  /** Creates the offer, or the answer to the remote offer. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface WebRtcPrimitives {
  getUserMedia(constraints: { audio: true; video: VideoConstraints }): Promise<LocalStream>;
  /** Turns off the camera and microphone of a stream from `getUserMedia`. */
  releaseStream(stream: LocalStream): void;
  createPeerConnection(configuration: {
    iceServers: IceServer[];
    bundlePolicy: 'max-bundle';
  }): PeerConnection;
  VideoView: CallService['VideoView'];
}
