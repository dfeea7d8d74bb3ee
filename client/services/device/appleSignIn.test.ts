import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';

import { appleSignInService } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

function rejectWithCode(code: string): void {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  const credential = { identityToken: 'token', authorizationCode: 'code', user: 'subject' };
  jest.mocked(signInAsync).mockResolvedValue(credential as AppleAuthenticationCredential);
});

test('passes the nonce to Apple unchanged', async () => {
  await appleSignInService.signIn('nonce');

  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce' }));
});

test('returns the sign-in request body', async () => {
  const expected = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };

  expect(await appleSignInService.signIn('nonce')).toEqual(expected);
});

test('returns null when cancelled', async () => {
  rejectWithCode('ERR_REQUEST_CANCELED');

  expect(await appleSignInService.signIn('nonce')).toBeNull();
});

test('rejects on any other error', async () => {
  rejectWithCode('ERR_REQUEST_FAILED');

  await expect(appleSignInService.signIn('nonce')).rejects.toThrow('ERR_REQUEST_FAILED');
});
