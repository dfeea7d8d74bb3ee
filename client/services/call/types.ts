import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CallAccess } from '@/services/api/generated';
import type { Unsubscribe } from '@/services/realtime/emitter';
import type { EventSocket } from '@/services/realtime/eventSocket';

/** A handle that only the `VideoView` of the service that produced it can display. */
export interface CallStream {
  readonly id: string;
}

export interface VideoViewProps {
  stream: CallStream;
  isMirrored?: boolean;
  /** Set on a video that overlaps another: Android orders video surfaces separately from views. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `waiting`: the other participant is absent. `reconnecting`: `connecting`, after a drop. */
export type ConnectionStatus = 'waiting' | 'connecting' | 'connected' | 'reconnecting';

export type CallEndReason =
  | 'left'
  | 'remoteLeft'
  /** The call is no longer open, or the user joined it on another device. */
  | 'refused'
  | 'permissionDenied'
  | 'mediaUnavailable';

export interface CallState {
  /** `starting` lasts while the camera and microphone open, permission prompts included. */
  status: 'idle' | 'starting' | ConnectionStatus | 'ended';
  /** Set when `status` is `ended`. */
  endReason: CallEndReason | null;
  localStream: CallStream | null;
  /** Set when `status` is `connected`. */
  remoteStream: CallStream | null;
  isMuted: boolean;
  isFrontCamera: boolean;
}

export type CallEvent = { type: 'remoteJoined' } | { type: 'ended'; reason: CallEndReason };

/** At most one video call at a time. */
export interface CallService {
  /** Leaves any current call first. A failure ends the call with a reason; it does not reject. */
  join(access: CallAccess, socket: EventSocket): Promise<void>;
  /** Releases the camera and microphone, and ends the call for a connected participant too. */
  leave(): void;
  mute(isMuted: boolean): void;
  /** Rejects, keeping the current camera, when the other one cannot be opened. */
  switchCamera(): Promise<void>;
  /** With `subscribeToState`, fits `useSyncExternalStore`. An ended state lasts until `join`. */
  getState(): CallState;
  subscribeToState(listener: () => void): Unsubscribe;
  subscribeToEvents(listener: (event: CallEvent) => void): Unsubscribe;
  VideoView: ComponentType<VideoViewProps>;
}
