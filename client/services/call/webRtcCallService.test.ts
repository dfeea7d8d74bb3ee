import { createCallFixture, createConnectedCall, createWaitingCall } from '@/testing/callFixture';
import { createFakeStream } from '@/testing/fakes/webRtc';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits with the local video after joining', async () => {
  const { service, webRtc } = await createWaitingCall();

  expect(service.getState()).toMatchObject({ status: 'waiting', localStream: webRtc.stream });
});

test.each([
  { name: 'NotAllowedError', reason: 'permissionDenied' },
  { name: 'SecurityError', reason: 'permissionDenied' },
  { name: 'NotReadableError', reason: 'mediaUnavailable' },
])('$name from getUserMedia ends the call with $reason', async ({ name, reason }) => {
  const call = createCallFixture();
  call.webRtc.getUserMedia.mockRejectedValue({ name });

  await call.joinCall();

  expect(call.events).toEqual([{ type: 'ended', reason }]);
});

test('releases the microphone when only the camera is refused', async () => {
  const call = createCallFixture();
  const stream = createFakeStream({ hasVideo: false });
  call.webRtc.getUserMedia.mockResolvedValue(stream);

  await call.joinCall();

  expect(call.service.getState().endReason).toBe('permissionDenied');
  expect(stream.isReleased).toBe(true);
});

test('leaving releases the media resources', async () => {
  const { service, webRtc } = await createConnectedCall();

  service.leave();

  expect(webRtc.stream.isReleased).toBe(true);
  expect(webRtc.getLatestConnection().connectionState).toBe('closed');
});

test('leaving sends the hang-up before leave_call', async () => {
  const call = await createConnectedCall();

  call.service.leave();

  expect(call.getLatestSocket().sentMessages.slice(-2)).toMatchObject([
    { type: 'call_signal', payload: '{"type":"hangUp"}' },
    { type: 'leave_call' },
  ]);
});

test('leaving twice emits ended once', async () => {
  const { service, events } = await createWaitingCall();

  service.leave();
  service.leave();

  expect(events).toEqual([{ type: 'ended', reason: 'left' }]);
});

test('leaving while getUserMedia is pending releases its stream without joining', async () => {
  const call = createCallFixture();

  const pendingJoin = call.joinCall();
  call.service.leave();
  await pendingJoin;

  expect(call.webRtc.stream.isReleased).toBe(true);
  expect(call.getLatestSocket().sentMessages).toEqual([]);
});

test('overlapping joins keep only the second stream', async () => {
  const call = createCallFixture();
  const firstStream = createFakeStream();
  call.webRtc.getUserMedia.mockResolvedValueOnce(firstStream);

  await Promise.all([call.joinCall(), call.joinCall()]);

  expect([firstStream.isReleased, call.webRtc.stream.isReleased]).toEqual([true, false]);
});

test.each([true, false])('mute(%s) switches only the audio track', async (isMuted) => {
  const { service, webRtc } = await createConnectedCall();
  service.mute(!isMuted);

  service.mute(isMuted);

  expect(webRtc.stream).toMatchObject({
    audioTrack: { enabled: !isMuted },
    videoTrack: { enabled: true },
  });
});

test('muting while getUserMedia is pending applies to its stream', async () => {
  const call = createCallFixture();

  const pendingJoin = call.joinCall();
  call.service.mute(true);
  await pendingJoin;

  expect(call.webRtc.stream.audioTrack.enabled).toBe(false);
});

test('switchCamera selects the rear camera', async () => {
  const { service, webRtc } = await createConnectedCall();

  await service.switchCamera();

  expect(webRtc.stream.videoTrack.applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment' }),
  );
  expect(service.getState().isFrontCamera).toBe(false);
});

test('a failed switchCamera keeps the current camera', async () => {
  const { service, webRtc } = await createConnectedCall();
  webRtc.stream.videoTrack.applyConstraints.mockRejectedValue(new Error('camera not found'));

  await expect(service.switchCamera()).rejects.toThrow('camera not found');

  expect(service.getState()).toMatchObject({ status: 'connected', isFrontCamera: true });
});
