import {AccountCard, CraftChoices, DataWarnings, LeaveDialog} from '@components/account';
import {Card, Choices, LinkRow, Page, RowGroup, Screen, Section} from '@components/common';
import {LookSection, RestoreDialog} from '@components/settings';
import {useProfile} from '@hooks/account/useProfile';
import {TERMS} from '@loopling/craft';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LogOut from 'lucide-react-native/icons/log-out';
import Save from 'lucide-react-native/icons/save';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

export function ProfileScreen() {
  const {t} = useTranslation();
  const profile = useProfile();
  return (
    <Screen title={t('account.profile.title')} onBack={profile.back}>
      <Page>
        <DataWarnings {...profile.warnings} />
        <AccountCard {...profile.account} />
        <Section title={t('account.profile.making')}>
          <Card>
            <CraftChoices
              wording="profile"
              preferences={profile.preferences}
              onChange={profile.changePreferences}
            />
            <Choices
              label={t('account.profile.terms')}
              options={[null, ...TERMS].map(value => ({
                value,
                label: t(value ? `common.terms.${value}` : 'account.profile.asWritten'),
              }))}
              value={profile.preferences.terms}
              onChange={terms => profile.changePreferences({terms})}
            />
          </Card>
          <RowGroup>
            <LinkRow
              icon={Tally5}
              label={t('account.profile.counter')}
              detail={t('account.profile.counterDetail')}
              onPress={profile.openCounterSettings}
            />
          </RowGroup>
        </Section>
        <LookSection {...profile.look} />
        <Section title={t('account.profile.data')}>
          <RowGroup>
            <LinkRow
              icon={Save}
              label={t('account.backup.save')}
              detail={t('account.backup.saveDetail')}
              onPress={profile.restore.backUp}
            />
            <LinkRow
              icon={ArchiveRestore}
              label={t('account.backup.restore')}
              detail={t('account.backup.restoreDetail')}
              onPress={profile.restore.pick}
            />
            {profile.account.status !== 'guest' && (
              <LinkRow
                icon={LogOut}
                label={t('account.leave.signOut')}
                onPress={() => profile.askToLeave('signOut')}
              />
            )}
            <LinkRow
              danger
              icon={Trash}
              label={t('account.leave.erase')}
              onPress={() => profile.askToLeave('erase')}
            />
          </RowGroup>
        </Section>
      </Page>
      {profile.restore.question && <RestoreDialog {...profile.restore.question} />}
      {profile.leaveQuestion && <LeaveDialog {...profile.leaveQuestion} />}
    </Screen>
  );
}
