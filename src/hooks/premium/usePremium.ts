import {useNotify, useTask} from '@hooks/common';
import {useAccount, useApi, useOnline, useServices, useSetting, useStore} from '@hooks/data';
import {isPremium, type User} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {createReceipts, unverifiedReceipts} from '@services/premium/receipts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlans} from './usePlans';

export type PremiumReason = 'pattern' | 'video' | 'convert' | 'identify';

export function usePremium() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const notify = useNotify();
  const {billing} = useServices();
  const store = useStore();
  const receipts = createReceipts(store, useApi());
  const {user, premium} = useAccount();
  const [unverified] = useSetting(unverifiedReceipts);
  const {offer, reload} = usePlans(billing);
  const [picked, pick] = useState<string>();
  const [refusal, setRefusal] = useState<'storeRefused' | 'nothingToRestore' | null>(null);
  const task = useTask();
  const plans = offer.state === 'ready' ? offer.plans : [];
  const plan = plans.find(({id}) => id === picked) ?? plans[0];

  const isCovered = (verified: User) => isPremium(verified, Date.parse(store.now()));
  const storeRefused = () => setRefusal('storeRefused');

  function run(work: () => Promise<unknown>) {
    setRefusal(null);
    void task.run(work);
  }

  function welcome() {
    notify(t('premium.welcome'));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function buy() {
    const receipt = plan && (await billing?.purchase(plan.id).catch(storeRefused));
    if (!receipt) return;
    if (isCovered(await receipts.keepAndVerify(receipt))) welcome();
    else storeRefused();
  }

  async function restore() {
    const held = await billing?.restore().catch(storeRefused);
    if (!held) return;
    const failures: unknown[] = [];
    for (const receipt of [...unverified, ...held]) {
      const verified = await receipts.verify(receipt).catch(failure => void failures.push(failure));
      if (verified && isCovered(verified)) return welcome();
    }
    if (failures.length > 0) throw failures[0];
    setRefusal('nothingToRestore');
  }

  return {
    premiumUntil: premium ? (user?.premiumUntil ?? null) : null,
    online: useOnline(),
    state: offer.state,
    plans,
    plan,
    pick,
    reload,
    busy: task.busy,
    error: refusal ? t(`premium.${refusal}`) : task.error,
    unverified: unverified.length > 0 && !task.busy,
    buy: () => run(buy),
    restore: billing && (() => run(restore)),
    back: navigation.goBack,
  };
}
