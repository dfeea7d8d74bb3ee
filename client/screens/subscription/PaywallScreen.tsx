import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Bouquet } from '@/components/artwork/Bouquet';
import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { usePriceQuery, usePurchaseMutation } from '@/hooks/useBilling';
import { useServices } from '@/hooks/useServices';
import { useIsEntitled, useSubscriptionQuery } from '@/hooks/useSubscription';
import type { ScreenProps } from '@/navigation/types';

import { BenefitList } from './BenefitList';
import { Price } from './Price';
import { PurchaseNotice } from './PurchaseNotice';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { config, links } = useServices();
  const priceQuery = usePriceQuery();
  const purchase = usePurchaseMutation();
  const hasLapsed = useSubscriptionQuery().data?.status === 'expired';
  const isEntitled = useIsEntitled();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const pendingAction = purchase.isPending ? purchase.variables : undefined;
  const isAwaitingConfirmation =
    purchase.data === 'pending' ||
    purchase.data === 'unverified' ||
    purchase.variables === 'recheck';

  useEffect(() => {
    if (!isEntitled || !isFocused) return;
    playSuccessHaptic();
    navigation.goBack();
  }, [isEntitled, isFocused, navigation]);

  return (
    <Screen
      chrome="none"
      background="heroBackground"
      header={
        <Row
          justify="space-between"
          style={{ marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs }}
        >
          <IconButton icon="x" label="Close" color="onHero" onPress={navigation.goBack} />
          <Button
            variant="plainOnHero"
            size="small"
            label="Restore"
            isBusy={pendingAction === 'restore'}
            isDisabled={purchase.isPending && pendingAction !== 'restore'}
            onPress={() => purchase.mutate('restore')}
          />
        </Row>
      }
      isFooterInline={isCompact}
      footer={
        <Column gap="md">
          <PurchaseNotice outcome={purchase.data} error={purchase.error} />
          {!isAwaitingConfirmation && <Price query={priceQuery} />}
          {isAwaitingConfirmation ? (
            <Button
              label="Check again"
              isBusy={pendingAction === 'recheck'}
              onPress={() => purchase.mutate('recheck')}
            />
          ) : (
            <Button
              label="Subscribe"
              isBusy={pendingAction === 'subscribe'}
              isDisabled={!priceQuery.data || pendingAction === 'restore'}
              onPress={() => purchase.mutate('subscribe')}
            />
          )}
          <Row gap="xxl" justify="center">
            <TextLink
              label="Terms"
              color="onHeroSecondary"
              onPress={() => links.openPage(config.termsUrl)}
            />
            <TextLink
              label="Privacy"
              color="onHeroSecondary"
              onPress={() => navigation.navigate('PrivacyNotice')}
            />
          </Row>
        </Column>
      }
    >
      <Column align="center" justify="center" gap="xs" style={{ flexGrow: 1 }}>
        {!isCompact && <Bouquet size={168} />}
        <Text
          role="heading"
          variant="title"
          color="onHero"
          style={!isCompact && { marginTop: SPACING.sm }}
        >
          Avens Plus
        </Text>
        <Text color="onHeroSecondary" align="center">
          {hasLapsed
            ? 'Your subscription has ended. What you recorded is still yours to read and export.'
            : 'Everything you need to be heard.\nBooking and advice stay free.'}
        </Text>
      </Column>
      <BenefitList />
    </Screen>
  );
}
