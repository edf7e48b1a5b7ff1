import {Card, Choices, RowGroup, Section, SwitchRow} from '@components/common';
import type {useLook} from '@hooks/account/useLook';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {DyePicker} from './DyePicker';

export function LookSection(look: ReturnType<typeof useLook>) {
  const {t} = useTranslation();
  return (
    <Section title={t('account.look.title')}>
      <Card>
        <DyePicker value={look.dye} onChange={look.onDye} />
        <Choices
          label={t('account.look.appearance')}
          options={look.appearances.map(value => ({
            value,
            label: t(`account.look.appearances.${value}`),
          }))}
          value={look.appearance}
          onChange={look.onAppearance}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon={Snowflake}
          label={t('account.look.seasonal')}
          detail={t('account.look.seasonalDetail')}
          value={look.seasonal}
          onChange={look.onSeasonal}
        />
      </RowGroup>
    </Section>
  );
}
