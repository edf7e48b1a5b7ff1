import {DataWarnings} from '@components/account';
import {Page, Screen} from '@components/common';
import {Greeting, InProgress} from '@components/home';
import {useHome} from '@hooks/home/useHome';
import {ProfileButton} from '@navigation/ProfileButton';
import {useTranslation} from 'react-i18next';

export function HomeScreen() {
  const {t} = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('common.appName')} actions={<ProfileButton />}>
      <Page>
        <DataWarnings {...home.warnings} />
        <Greeting {...home.greeting} />
        <InProgress {...home.inProgress} />
      </Page>
    </Screen>
  );
}
