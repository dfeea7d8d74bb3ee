import {
  CALL_ACCESS,
  createConnectedCall,
  createWaitingCall,
  REMOTE_OFFER,
} from '@/testing/callFixture';

const JOIN_MESSAGE = { type: 'join_call', callChannel: CALL_ACCESS.callChannel };
const REMOTE_CANDIDATE = { candidate: 'remote-candidate', sdpMid: '0' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('negotiation', () => {
  test('sends the offer before its candidates when the server asks for one', async () => {
    const call = await createWaitingCall();

    await call.receiveEvent('participant_joined');

    expect(call.listSentSignals()).toMatchObject([{ type: 'offer' }, { type: 'candidate' }]);
  });

  test('does not offer on a presence event', async () => {
    const call = await createWaitingCall();

    call.getLatestSocket().emitEvent({ type: 'participant_joined', appointmentId: 'appointment' });

    expect(call.webRtc.connections).toEqual([]);
  });

  test('applies the answer to its offer', async () => {
    const call = await createWaitingCall();
    await call.receiveEvent('participant_joined');
    const [{ negotiationId }] = call.listSentSignals();

    await call.receiveSignal({ type: 'answer', negotiationId, sdp: 'remote-sdp' });

    expect(call.webRtc.getLatestConnection().remoteDescription?.sdp).toBe('remote-sdp');
  });

  test('answers an offer', async () => {
    const call = await createWaitingCall();

    await call.receiveSignal(REMOTE_OFFER);

    expect(call.listSentSignals()[0]).toMatchObject({ type: 'answer', negotiationId: 'first' });
  });

  test('sends the local tracks through the issued ICE servers', async () => {
    const { webRtc } = await createConnectedCall();

    expect(webRtc.getLatestConnection()).toMatchObject({
      configuration: { iceServers: CALL_ACCESS.iceServers },
      tracks: webRtc.stream.getTracks(),
    });
  });

  test('defers a candidate until its offer is applied', async () => {
    const call = await createWaitingCall();

    await Promise.all([
      call.receiveSignal(REMOTE_OFFER),
      call.receiveSignal({
        type: 'candidate',
        negotiationId: 'first',
        candidate: REMOTE_CANDIDATE,
      }),
    ]);

    expect(call.webRtc.getLatestConnection().remoteCandidates).toEqual([REMOTE_CANDIDATE]);
  });

  test('ignores a signal of another negotiation', async () => {
    const call = await createConnectedCall();

    await call.receiveSignal({
      type: 'candidate',
      negotiationId: 'old',
      candidate: REMOTE_CANDIDATE,
    });

    expect(call.webRtc.getLatestConnection().remoteCandidates).toEqual([]);
  });

  test.each(['{', '{"type":"unknown"}'])('ignores the payload %s', async (payload) => {
    const call = await createConnectedCall();

    await call.receiveEvent('call_signal', payload);

    expect(call.service.getState().status).toBe('connected');
  });

  test('is connecting until the peer connection connects', async () => {
    const call = await createWaitingCall();

    await call.receiveSignal(REMOTE_OFFER);

    expect(call.service.getState()).toMatchObject({ status: 'connecting', remoteStream: null });
  });

  test('emits remoteJoined with the remote stream in the state', async () => {
    const { service, events } = await createConnectedCall();

    expect(events).toEqual([{ type: 'remoteJoined' }]);
    expect(service.getState().remoteStream).toEqual({ id: 'remote' });
  });
});

describe('recovery', () => {
  test('stays connected when only the sockets drop', async () => {
    const call = await createConnectedCall();

    await call.receiveEvent('participant_left');
    call.getLatestSocket().dropConnection();

    expect(call.service.getState().status).toBe('connected');
  });

  test('is reconnecting when the media drops', async () => {
    const call = await createConnectedCall();

    call.webRtc.getLatestConnection().setConnectionState('disconnected');

    expect(call.service.getState()).toMatchObject({ status: 'reconnecting', remoteStream: null });
  });

  test('waits again when the other participant is gone without a hang-up', async () => {
    const call = await createConnectedCall();

    await call.receiveEvent('participant_left');
    call.webRtc.getLatestConnection().setConnectionState('disconnected');

    expect(call.service.getState().status).toBe('waiting');
  });

  test('joins on a new socket when the media does not recover', async () => {
    const call = await createConnectedCall();
    call.webRtc.getLatestConnection().setConnectionState('failed');

    jest.advanceTimersByTime(12_000);
    call.getLatestSocket().acceptConnection();

    expect(call.getLatestSocket().sentMessages).toEqual([JOIN_MESSAGE]);
  });

  test('keeps the socket when the media recovers', async () => {
    const call = await createConnectedCall();

    call.webRtc.getLatestConnection().setConnectionState('disconnected');
    call.webRtc.getLatestConnection().setConnectionState('connected');
    jest.advanceTimersByTime(60_000);

    expect(call.sockets).toHaveLength(1);
  });

  test('retries after a description is rejected', async () => {
    const call = await createWaitingCall();

    await call.receiveSignal({ ...REMOTE_OFFER, sdp: '' });
    jest.advanceTimersByTime(12_000);

    expect(call.sockets).toHaveLength(2);
  });

  test('a new offer replaces the peer connection', async () => {
    const call = await createConnectedCall();

    await call.receiveSignal({ ...REMOTE_OFFER, negotiationId: 'second' });

    const actual = call.webRtc.connections.map(({ connectionState }) => connectionState);
    expect(actual).toEqual(['closed', 'new']);
  });

  test('stops retrying after leaving', async () => {
    const call = await createConnectedCall();
    call.webRtc.getLatestConnection().setConnectionState('failed');

    call.service.leave();
    jest.advanceTimersByTime(60_000);

    expect(call.sockets).toHaveLength(1);
  });
});

describe('ending', () => {
  test('ends when the other participant hangs up', async () => {
    const call = await createConnectedCall();

    await call.receiveSignal({ type: 'hangUp' });

    expect(call.events.at(-1)).toEqual({ type: 'ended', reason: 'remoteLeft' });
  });

  test('ends when the server refuses the channel', async () => {
    const call = await createWaitingCall();

    await call.receiveEvent('call_refused');

    expect(call.events).toEqual([{ type: 'ended', reason: 'refused' }]);
  });
});
