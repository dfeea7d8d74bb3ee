import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Bouquet } from '@/components/artwork/Bouquet';
import { Flower } from '@/components/artwork/Flower';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useIsCompact } from '@/components/useIsCompact';
import { useSessionState } from '@/hooks/useSession';
import { useRequestCodeMutation } from '@/hooks/useSignIn';
import { AppError, getErrorCode } from '@/lib/errors/AppError';
import type { ScreenProps } from '@/navigation/types';
import { SignInCodeInputSchema } from '@/services/api/generated/schemas.gen';

import { AppleSignInButton } from './AppleSignInButton';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const session = useSessionState();
  const [emailText, setEmailText] = useState('');
  const codeRequest = useRequestCodeMutation();
  const wasSignedOut = session.status === 'signedOut' && session.wasRefused && codeRequest.isIdle;
  // A code sent earlier stays valid while the server refuses to send another.
  const rateLimitedEmail =
    getErrorCode(codeRequest.error) === 'rate_limited' ? codeRequest.variables : undefined;

  function requestCode() {
    if (codeRequest.isPending) return;
    const email = emailText.trim();
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  }

  return (
    <Screen
      chrome="none"
      background="heroBackground"
      isFooterInline={isCompact}
      footer={
        <>
          {rateLimitedEmail ? (
            <Banner
              icon="clock"
              message="We cannot send another code just yet. The last one you got works for 10 minutes."
              action={{
                label: 'Enter my code',
                onPress: () => navigation.navigate('SignInCode', { email: rateLimitedEmail }),
              }}
              isAnnounced
            />
          ) : (
            <ErrorBanner
              error={wasSignedOut ? new AppError('invalid_session') : codeRequest.error}
            />
          )}
          <TextField
            label="Email address"
            isLabelHidden
            placeholder="Email address"
            icon="mail"
            value={emailText}
            onChangeText={setEmailText}
            onSubmitEditing={requestCode}
            maxLength={SignInCodeInputSchema.properties.email.maxLength}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label="Send me a code" isBusy={codeRequest.isPending} onPress={requestCode} />
          <AppleSignInButton />
          <Text variant="caption" color="onHeroSecondary" align="center">
            No ads. No trackers.{isCompact ? '\n' : ' '}Delete your data any time.
          </Text>
        </>
      }
    >
      <Column align="center" justify="space-evenly" gap="md" style={{ flexGrow: 1 }}>
        <Row gap="sm">
          <Flower size={28} />
          <Text variant="heading" color="onHero">
            Avens
          </Text>
        </Row>
        <Bouquet size={Math.min(290, Math.max(88, height - 570))} />
        <Column gap="md" style={{ maxWidth: 320 }}>
          <Text role="heading" variant="title" color="onHero" align="center">
            {'Period pain\ndeserves answers'}
          </Text>
          <Text color="onHeroSecondary" align="center">
            Check your symptoms for endometriosis, talk to a midwife and bring a clear record to
            your doctor.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
