import {zodResolver} from '@hookform/resolvers/zod';
import {useTask} from '@hooks/common';
import {usePhotoCapture} from '@hooks/converter/usePhotoCapture';
import {
  failureCode,
  useAccount,
  useApi,
  useOnline,
  useServices,
  useSetting,
  useStore,
} from '@hooks/data';
import {FREE_USES} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {lastIdentification, unansweredIdentification} from '@storage/identification';
import {wishesSchema, type Wishes} from '@utils/wishes';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useIdentified} from './useIdentified';

const NO_WISHES: Wishes = {size: '', toolSize: '', use: 'cloth'};

export function useIdentify() {
  const navigation = useNavigation();
  const services = useServices();
  const identifier = services.identifier(useApi());
  const {settings} = useStore();
  const {user, premium, updateUser} = useAccount();
  const [last] = useSetting(lastIdentification);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const task = useTask();
  const form = useForm({
    resolver: zodResolver(wishesSchema),
    defaultValues: last?.wishes ?? NO_WISHES,
  });
  const capture = usePhotoCapture({
    room: 1,
    onPhoto(uri) {
      task.clearError();
      setPhotoUri(uri);
    },
  });

  /** A result that is already paid for comes first, even if it is of an earlier photo. */
  async function answerFor(uri: string, wishes: Wishes) {
    const earlier = settings.get(unansweredIdentification);
    const collected = earlier && (await identifier.collect(earlier.id));
    if (collected) return {...earlier, result: collected};
    const sent = {id: services.newId(), photoUri: uri};
    settings.set(unansweredIdentification, sent);
    return {
      ...sent,
      result: await identifier.identify(await services.files.read(uri), {id: sent.id, ...wishes}),
    };
  }

  async function send(wishes: Wishes) {
    try {
      const answer = await answerFor(photoUri!, wishes);
      settings.set(lastIdentification, {...answer, wishes});
      settings.reset(unansweredIdentification);
      updateUser({identifyUsed: answer.result.identifyUsed});
      setPhotoUri(null);
    } catch (error) {
      if (failureCode(error) !== 'identifications_used_up') throw error;
      navigation.navigate('Premium', {reason: 'identify'});
    }
  }

  return {
    online: useOnline(),
    left: premium ? null : Math.max(0, FREE_USES.identify - (user?.identifyUsed ?? 0)),
    capture,
    photoUri,
    control: form.control,
    busy: task.busy,
    error: task.error,
    identify: () => void form.handleSubmit(wishes => task.run(() => send(wishes)))(),
    identified: useIdentified(photoUri ? null : last, form.handleSubmit),
    back: navigation.goBack,
  };
}
