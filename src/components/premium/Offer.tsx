import {AppText, Banner, LoadingState, PillButton, PillTabs} from '@components/common';
import type {usePremium} from '@hooks/premium/usePremium';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** The plans, the price pill and the restore link, or why they are missing. */
export function Offer({
  online,
  state,
  plans,
  plan,
  busy,
  error,
  unverified,
  restore,
  ...on
}: ReturnType<typeof usePremium>) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      {!online && <Banner kind="offline" message={t('premium.offline')} />}
      {state === 'loading' && <LoadingState message={t('premium.loading')} />}
      {state === 'unavailable' && <Banner kind="info" message={t('premium.unavailable')} />}
      {state === 'failed' && online && (
        <Banner
          kind="error"
          message={t('premium.failed')}
          action={{label: t('common.retry'), onPress: on.reload}}
        />
      )}
      {unverified ? (
        <Banner kind="warning" message={t('premium.unverified')} />
      ) : (
        error && <Banner kind="error" message={error} />
      )}
      {plan && (
        <>
          <PillTabs
            label={t('premium.plans')}
            options={plans.map(({id, period}) => ({value: id, label: t(`premium.plan.${period}`)}))}
            value={plan.id}
            onChange={on.pick}
          />
          <PillButton
            label={t('premium.buy', {
              price: t(`premium.price.${plan.period}`, {price: plan.price}),
            })}
            busy={busy}
            disabled={!online}
            onPress={on.buy}
          />
          <AppText variant="caption" colour="muted" className="text-center">
            {t('premium.renews')}
          </AppText>
        </>
      )}
      {restore && (
        <PillButton
          tone="plain"
          label={t('premium.restore')}
          disabled={busy || !online}
          onPress={restore}
        />
      )}
    </View>
  );
}
