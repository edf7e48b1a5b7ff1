import {AppText, Banner, Page, Screen} from '@components/common';
import {Benefits, Offer, Previews} from '@components/premium';
import {usePremium, type PremiumReason} from '@hooks/premium/usePremium';
import type {StaticScreenProps} from '@react-navigation/native';
import {formatDay} from '@utils/dates';
import {useTranslation} from 'react-i18next';

export function PremiumScreen({route}: StaticScreenProps<{reason: PremiumReason} | undefined>) {
  const {t} = useTranslation();
  const premium = usePremium();
  const {premiumUntil} = premium;
  const reason = (!premiumUntil && route.params?.reason) || 'none';
  return (
    <Screen title={t('premium.title')} onBack={premium.back}>
      <Page>
        <AppText variant="figure" className="text-center">
          {t([`premium.headline.${reason}`, 'premium.headline.none'])}
        </AppText>
        {premiumUntil && (
          <Banner kind="success" message={t('premium.active', {date: formatDay(premiumUntil)})} />
        )}
        <Previews />
        <Benefits />
        {!premiumUntil && <Offer {...premium} />}
        <AppText variant="small" colour="muted" className="text-center">
          {t('premium.keep')}
        </AppText>
      </Page>
    </Screen>
  );
}
