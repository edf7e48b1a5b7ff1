import {AppText, Banner, Card} from '@components/common';
import type {Craft, Terms} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import type {Edit} from '@utils/pattern/editing';
import type {Tally} from '@utils/pattern/outline';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {CheckTally} from '../CheckTally';
import {Cover} from '../Cover';
import {TermsChoice} from '../ReadingChoices';

interface Props extends Tally {
  title: string;
  picture: string | null;
  craft: Craft;
  /** Undefined until the user has said. */
  terms: Terms | undefined;
  recognised: boolean;
  onConfirmTerms(terms: Terms): void;
  onEdit(edit: Edit): void;
}

export const EditorSummary = memo(function EditorSummary(props: Props) {
  const {title, picture, craft, terms, recognised, onConfirmTerms, onEdit, ...tally} = props;
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`${t('patterns.field.title')}: ${title}`}
        onPress={() => onEdit({kind: 'open', place: {kind: 'field', field: 'title'}})}
        className="flex-row items-center gap-3 active:opacity-60">
        <Cover uri={picture} size={64} />
        <View className="flex-1">
          <AppText variant="caption" colour="muted">
            {t(`common.craft.${craft}`)}
          </AppText>
          <AppText variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </View>
        <Pencil size={18} color={theme.muted} />
      </Pressable>
      <CheckTally tally={tally} />
      {recognised && <Banner kind="info" message={t('patterns.edit.recognised')} />}
      {craft === 'crochet' && (
        <TermsChoice
          label={t(terms ? 'patterns.edit.terms.label' : 'patterns.edit.terms.question')}
          value={terms}
          onChange={onConfirmTerms}
        />
      )}
    </Card>
  );
});
