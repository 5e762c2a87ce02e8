import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloudOffIcon, RetryIcon } from '@/components/icons';
import { describeOffer } from '@/components/paywall/offerLabels';
import { OfferOption } from '@/components/paywall/OfferOption';
import { usePurchases } from '@/components/paywall/usePurchases';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { PlanId } from '@/services/interfaces/billing';
import type { ScreenProps } from '@/types/navigation';

export function Paywall({ navigation, route }: ScreenProps<'Paywall'>) {
  const nextRoute = route.params?.next;
  const { offers, reloadOffers, purchasePlan, isPurchasing, restorePurchase, isRestoring } =
    usePurchases(closePaywall);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const selectedOffer =
    offers.status === 'loaded' ? offers.value.find((offer) => offer.planId === planId) : undefined;
  const terms = selectedOffer && describeOffer(selectedOffer);

  function closePaywall() {
    // If the user has already left, these actions would remove whichever screen is now on top.
    if (!navigation.isFocused()) return;
    if (nextRoute) navigation.replace(nextRoute);
    else navigation.goBack();
  }

  const footer = (
    <ActionFooter>
      {terms && (
        <>
          <AppText variant="caption" color="body" centered>
            {terms.charges}
          </AppText>
          <AppButton
            title={terms.action}
            loading={isPurchasing}
            onPress={() => purchasePlan(planId)}
          />
        </>
      )}
      {offers.status === 'failed' && (
        <AppButton title="Try again" icon={RetryIcon} onPress={reloadOffers} />
      )}
      <AppButton
        title="Restore a purchase"
        variant="plain"
        loading={isRestoring}
        onPress={restorePurchase}
      />
    </ActionFooter>
  );

  return (
    <Screen header={<ScreenBar title="Choose a plan" dismissal="Close" />} footer={footer}>
      <ScrollBody>
        <TuftMessage
          mood="greeting"
          tuftSize={110}
          title="Tiny steps from any photo"
          message="A plan lets you start new lists. Past sessions and photos stay yours, with or without one."
        />
        {offers.status === 'loading' && <LoadingIndicator />}
        {offers.status === 'failed' && (
          <Notice
            icon={CloudOffIcon}
            message="I can’t reach the store right now, so I can’t show the plans. Nothing has been charged."
          />
        )}
        {offers.status === 'loaded' && (
          <View role="radiogroup" aria-label="Plan" style={styles.offers}>
            {offers.value.map((offer) => (
              <OfferOption
                key={offer.planId}
                offer={offer}
                selected={offer === selectedOffer}
                onSelect={() => setPlanId(offer.planId)}
              />
            ))}
          </View>
        )}
        {terms && <Notice message={terms.cancellation} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offers: { gap: 10 },
});
