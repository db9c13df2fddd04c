import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  QueryFallback,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  StateView,
} from '../../components/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { playLightHaptic } from '../../services/haptics.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { radii } from '../../theme/index.js';
import { CheckoutFooter } from './components/CheckoutFooter.js';
import { IdRequirementNotice } from './components/IdRequirementNotice.js';
import { MembershipHero } from './components/MembershipHero.js';
import { PlanOption } from './components/PlanOption.js';
import { PlanTerms } from './components/PlanTerms.js';
import { useCheckout } from './hooks/useCheckout.js';
import { useSubscription } from './hooks/useSubscription.js';
import { addMonthlyPrices } from './planPrices.js';

const DEFAULT_PLAN = 'm3';

function PlansSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={176} radius={radii.card} />
      {Array.from({ length: 4 }, (_, rowIndex) => (
        <SkeletonBlock key={rowIndex} height={70} radius={radii.row} />
      ))}
    </Skeleton>
  );
}

export function MembershipScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { billingService } = useServices();
  const { formatJstDate } = useFormatters();
  const showToast = useToast();
  const { subscription, isActive, query: subscriptionQuery } = useSubscription();
  const plansQuery = useQuery({
    queryKey: queryKeys.billingPlans,
    queryFn: () => billingService.getPlans(),
    select: addMonthlyPrices,
  });
  const [selectedPlanId, setSelectedPlanId] = useState(DEFAULT_PLAN);
  const [isComplete, setIsComplete] = useState(false);
  const checkout = useCheckout({ onSuccess: handleSuccess });
  const header = <ScreenHeader title={t('membership.title')} />;
  const plans = plansQuery.data;

  function handleSuccess() {
    playLightHaptic();
    if (!route.params?.shouldReturnAfterPurchase || !navigation.isFocused()) {
      setIsComplete(true);
      return;
    }
    showToast(t('membership.completedToast'));
    navigation.goBack();
  }

  if (!plans || subscription === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={plans ? subscriptionQuery : plansQuery}
          skeleton={<PlansSkeleton />}
        />
      </Screen>
    );
  }

  if (isComplete && subscription) {
    const doneButton = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
    return (
      <Screen header={header} footer={doneButton}>
        <StateView
          art="party-popper"
          title={t('membership.successTitle')}
          message={t('membership.successMessage', { date: formatJstDate(subscription.endsAt) })}
        />
        <IdRequirementNotice />
      </Screen>
    );
  }

  const selectedPlan = plans.find(({ plan }) => plan === selectedPlanId) ?? plans[0];
  return (
    <Screen
      header={header}
      footer={<CheckoutFooter checkout={checkout} plan={selectedPlan} isExtension={isActive} />}
      contentStyle={styles.content}
    >
      <MembershipHero subscription={subscription} isActive={isActive} />
      <IdRequirementNotice />
      <View role="radiogroup" aria-label={t('membership.plansLabel')} style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.plan}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isPurchasing && plan !== selectedPlan}
            onPress={() => setSelectedPlanId(plan.plan)}
          />
        ))}
      </View>
      {selectedPlan && (
        <PlanTerms plan={selectedPlan.plan} currentEndsAt={isActive ? subscription.endsAt : null} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  plans: { gap: 10 },
});
