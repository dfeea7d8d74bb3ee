import { useMutation, useQuery } from '@tanstack/react-query';

import { AppError } from '@/lib/errors/AppError';

import { useServices } from './useServices';
import { useSessionManager } from './useSession';

export function useRequestCodeMutation() {
  const { publicApi } = useSessionManager();
  return useMutation({
    async mutationFn(email: string) {
      if (!email) throw new AppError('invalid_email');
      await publicApi.requestSignInCode({ body: { email } });
    },
  });
}

export function useVerifyCodeMutation(email: string) {
  const { publicApi, startSession } = useSessionManager();
  return useMutation({
    async mutationFn(code: string) {
      const { data } = await publicApi.verifySignInCode({ body: { email, code } });
      await startSession(data);
    },
  });
}

export function useIsAppleSignInAvailable(): boolean {
  const { appleSignIn } = useServices();
  const { data = false } = useQuery({
    queryKey: ['appleSignIn'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  return data;
}

export function useAppleSignInMutation() {
  const { appleSignIn } = useServices();
  const { publicApi, startSession } = useSessionManager();
  return useMutation({
    async mutationFn() {
      const { nonce } = (await publicApi.createAppleNonce()).data;
      const body = await appleSignIn.signIn(nonce);
      if (body) await startSession((await publicApi.signInWithApple({ body })).data);
    },
  });
}
