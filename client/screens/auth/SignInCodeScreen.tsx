import { useState } from 'react';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disc } from '@/components/Disc';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/hooks/useSignIn';
import { getErrorCode } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { ScreenProps } from '@/navigation/types';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const isCompact = useIsCompact();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useVerifyCodeMutation(email);
  const codeRequest = useRequestCodeMutation();

  function changeCode(nextCode: string) {
    if (verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length < CODE_LENGTH) return;
    verification.mutate(nextCode, {
      onError(error) {
        if (['invalid_code', 'code_expired'].includes(getErrorCode(error))) setCode('');
      },
    });
  }

  function resendCode() {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  return (
    <Screen
      isFooterInline={isCompact}
      footer={
        <>
          {code.length === CODE_LENGTH && (
            <Button
              label="Sign in"
              isBusy={verification.isPending}
              onPress={() => changeCode(code)}
            />
          )}
          <ResendButton key={resendCount} isBusy={codeRequest.isPending} onPress={resendCode} />
        </>
      }
    >
      <Column align="center" gap="md" style={!isCompact && { paddingVertical: SPACING.lg }}>
        {!isCompact && <Disc icon="mail" size={72} />}
        <Text role="heading" variant="title" align="center">
          Check your email
        </Text>
        <Text color="textSecondary" align="center" style={{ alignSelf: 'stretch' }}>
          Enter the six-digit code we sent to{'\n'}
          <Text weight="semibold">{email}</Text>
        </Text>
      </Column>
      <CodeInput
        code={code}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        onChange={changeCode}
      />
      <ErrorBanner error={codeRequest.error} />
      {codeRequest.isSuccess && (
        <Banner tone="success" icon="check" message="A new code is on its way." />
      )}
      <Column align="center" gap="lg" style={{ paddingBottom: SPACING.sm }}>
        <Text variant="caption" color="textSecondary" align="center">
          Not there? Look in your spam folder.
        </Text>
        <TextLink label="Change email address" onPress={navigation.goBack} />
      </Column>
    </Screen>
  );
}
