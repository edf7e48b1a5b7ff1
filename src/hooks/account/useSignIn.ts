import {zodResolver} from '@hookform/resolvers/zod';
import {useNotify, useTask} from '@hooks/common';
import {useAccount, useOnline} from '@hooks/data';
import {codeRequestSchema, signInSchema} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export function useSignIn() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const notify = useNotify();
  const task = useTask();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const emailForm = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: account.user?.authId ?? ''},
  });
  const codeForm = useForm({resolver: zodResolver(signInSchema)});

  useEffect(() => {
    if (account.status !== 'signedIn') return;
    // Coming from Welcome, there is nothing left to go back to.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({routes: [{name: 'Tabs'}]});
  }, [account.status, navigation]);

  const sendCode = emailForm.handleSubmit(({email}) =>
    task.run(async () => {
      await account.requestCode(email);
      if (sentTo) notify(t('account.signIn.resent'));
      codeForm.reset({email, code: ''});
      setSentTo(email);
    }),
  );

  return {
    online: useOnline(),
    busy: task.busy,
    error: task.error,
    sentTo,
    emailControl: emailForm.control,
    codeControl: codeForm.control,
    sendCode: () => void sendCode(),
    signIn: () => void codeForm.handleSubmit(entered => task.run(() => account.signIn(entered)))(),
    back() {
      task.clearError();
      if (sentTo) setSentTo(null);
      else navigation.goBack();
    },
  };
}
