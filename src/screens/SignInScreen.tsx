import {AppText, Banner, FormField, Page, PillButton, Screen} from '@components/common';
import {useSignIn} from '@hooks/account/useSignIn';
import {useTranslation} from 'react-i18next';

export function SignInScreen() {
  const {t} = useTranslation(undefined, {keyPrefix: 'account.signIn'});
  const {sentTo, ...form} = useSignIn();
  return (
    <Screen title={t('title')} onBack={form.back}>
      <Page>
        {!form.online && <Banner kind="offline" message={t('offline')} />}
        <AppText variant="figure" className="mt-2">
          {t(sentTo ? 'checkMail' : 'lead')}
        </AppText>
        <AppText colour="muted" className="-mt-2">
          {sentTo ? t('sent', {email: sentTo}) : t('explanation')}
        </AppText>
        {sentTo ? (
          <FormField
            key="code"
            control={form.codeControl}
            name="code"
            label={t('code')}
            invalid={t('codeInvalid')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={form.signIn}
          />
        ) : (
          <FormField
            key="email"
            control={form.emailControl}
            name="email"
            label={t('email')}
            invalid={t('emailInvalid')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={form.sendCode}
          />
        )}
        {form.error && <Banner kind="error" message={form.error} />}
        <PillButton
          label={t(sentTo ? 'title' : 'send')}
          busy={form.busy}
          onPress={sentTo ? form.signIn : form.sendCode}
        />
        {sentTo && (
          <PillButton
            tone="plain"
            label={t('resend')}
            disabled={form.busy}
            onPress={form.sendCode}
          />
        )}
      </Page>
    </Screen>
  );
}
