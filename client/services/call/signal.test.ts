import { parseSignal } from './signal';

const negotiationId = 'first';

test.each([
  { type: 'hangUp' },
  { type: 'answer', negotiationId, sdp: 'v=0' },
  { type: 'candidate', negotiationId, candidate: { candidate: 'host', sdpMid: null } },
])('accepts %j', (expected) => {
  expect(parseSignal(JSON.stringify(expected))).toEqual(expected);
});

test.each([
  null,
  { type: 'offer', sdp: 'v=0' },
  { type: 'offer', negotiationId, sdp: 1 },
  { type: 'candidate', negotiationId },
  { type: 'candidate', negotiationId, candidate: { candidate: 'host', sdpMid: 0 } },
  { type: 'candidate', negotiationId, candidate: { candidate: 'host', sdpMLineIndex: '0' } },
])('rejects %j', (signal) => {
  expect(parseSignal(JSON.stringify(signal))).toBeNull();
});
