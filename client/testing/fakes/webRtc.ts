import type {
  IceCandidate,
  LocalStream,
  MediaTrack,
  PeerConnection,
  PeerConnectionEvents,
} from '@/services/call/webRtcPrimitives';

export function createFakeStream({ hasVideo = true } = {}) {
  const audioTrack = { enabled: true, applyConstraints: jest.fn(async () => {}) };
  const videoTrack = { enabled: true, applyConstraints: jest.fn(async () => {}) };
  const videoTracks = hasVideo ? [videoTrack] : [];
  return {
    id: 'local',
    isReleased: false,
    audioTrack,
    videoTrack,
    getTracks: () => [audioTrack, ...videoTracks],
    getAudioTracks: () => [audioTrack],
    getVideoTracks: () => videoTracks,
  };
}

type Listeners = {
  [Type in keyof PeerConnectionEvents]?: (event: PeerConnectionEvents[Type]) => void;
};

class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  localDescription: { sdp: string } | null = null;
  remoteDescription: { sdp: string } | null = null;
  tracks: MediaTrack[] = [];
  remoteCandidates: IceCandidate[] = [];
  private listeners: Listeners = {};

  constructor(readonly configuration: object) {}

  addEventListener<Type extends keyof Listeners>(type: Type, listener: Listeners[Type]) {
    this.listeners[type] = listener;
  }

  addTrack(track: MediaTrack) {
    this.tracks.push(track);
  }

  /** Reports a candidate before it resolves, as a native module can. */
  async setLocalDescription() {
    this.localDescription = { sdp: 'local-sdp' };
    this.listeners.icecandidate?.({ candidate: { candidate: 'local-candidate' } });
  }

  async setRemoteDescription(description: { sdp: string }) {
    if (description.sdp === '') throw new Error('sdp is empty');
    this.remoteDescription = await Promise.resolve(description);
    this.listeners.track?.({ streams: [{ id: 'remote' }] });
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.remoteDescription) throw new Error('remoteDescription is null');
    this.remoteCandidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.listeners.connectionstatechange?.({});
  }
}

export function createFakeWebRtc() {
  const stream = createFakeStream();
  const connections: FakePeerConnection[] = [];
  return {
    stream,
    connections,
    VideoView: () => null,
    getUserMedia: jest.fn(async (): Promise<LocalStream> => stream),
    releaseStream(releasedStream: typeof stream) {
      releasedStream.isReleased = true;
    },
    createPeerConnection(configuration: object): FakePeerConnection {
      const connection = new FakePeerConnection(configuration);
      connections.push(connection);
      return connection;
    },
    getLatestConnection(): FakePeerConnection {
      const connection = connections.at(-1);
      if (!connection) throw new Error('createPeerConnection has not been called');
      return connection;
    },
  };
}
