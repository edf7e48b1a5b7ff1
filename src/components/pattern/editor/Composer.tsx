import {AppText, Field, HeaderButton, PillButton} from '@components/common';
import type {LineReading, Verdict} from '@loopling/craft';
import type {Edit, Place, Typing} from '@utils/pattern/editing';
import type {TFunction} from 'i18next';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {VERDICT_COLOURS, VerdictMark} from '../VerdictMark';
import {verdictWords} from '../verdictWords';

const LISTS = ['materials', 'sizes', 'abbreviations', 'step'] as const;

function labelOf(t: TFunction, place: Place) {
  if (place.kind === 'field') return t(`patterns.field.${place.field}`);
  const step = place.stepIndex + 1;
  return place.kind === 'step'
    ? t('patterns.step.number', {number: step})
    : t('patterns.edit.line', {step, line: place.lineIndex + 1});
}

/** It keeps its height while empty, so that the box does not jump as a line becomes a row. */
const Check = memo(function Check({verdict, words}: {verdict?: Verdict['kind']; words?: string}) {
  return (
    <View className="min-h-10 flex-row items-center gap-2">
      {verdict && <VerdictMark verdict={verdict} />}
      <AppText
        role="status"
        aria-live="polite"
        variant="label"
        colour={verdict && VERDICT_COLOURS[verdict]}
        maxFontSizeMultiplier={1.3}
        className="flex-1">
        {words}
      </AppText>
    </View>
  );
});

interface ButtonsProps {
  place: Place;
  empty: boolean;
  blocked: boolean;
  onEdit(edit: Edit): void;
}

const Buttons = memo(function Buttons({place, empty, blocked, onEdit}: ButtonsProps) {
  const {t} = useTranslation();
  function deleteLine() {
    onEdit({kind: 'type', text: ''});
    onEdit({kind: 'finish'});
  }
  return (
    <View className="flex-row items-center gap-1">
      {place.kind === 'line' && (
        <>
          <HeaderButton icon={Trash} label={t('patterns.edit.deleteLine')} onPress={deleteLine} />
          <HeaderButton
            icon={Scissors}
            label={t('patterns.edit.split')}
            disabled={place.lineIndex === 0 || empty || blocked}
            onPress={() => onEdit({...place, kind: 'split'})}
          />
        </>
      )}
      <View className="flex-1" />
      <HeaderButton icon={X} label={t('common.cancel')} onPress={() => onEdit({kind: 'cancel'})} />
      <PillButton
        label={t('common.done')}
        disabled={blocked}
        onPress={() => onEdit({kind: 'finish'})}
      />
    </View>
  );
});

interface Props {
  typing: Typing;
  /** How the lines in the box read. */
  lines: LineReading[];
  onEdit(edit: Edit): void;
}

/** The editor's one text box. It sits on the keyboard, so the pattern above it stays a pattern. */
export function Composer({typing: {place, text, problem}, lines, onEdit}: Props) {
  const {t} = useTranslation();
  // A keyboard takes up to half of the window, and the header and buttons must fit too.
  const maxHeight = Math.max(useWindowDimensions().height / 2 - 250, 72);
  const subject = place.kind === 'field' ? place.field : place.kind;
  const list = LISTS.find(each => each === subject);
  const height = list || text.length > 80 ? 168 : 72;
  const rows = lines.filter(line => line.verdict);
  const telling = rows.find(row => row.verdict?.kind === 'disagreed') ?? rows.at(-1);

  return (
    <View className="gap-1">
      <Field
        key={JSON.stringify(place)}
        label={labelOf(t, place)}
        hint={list && t(`patterns.edit.hint.${list}`)}
        error={problem ? t(`patterns.edit.problem.${problem}`) : undefined}
        value={text}
        onChangeText={typed => onEdit({kind: 'type', text: typed})}
        multiline
        autoFocus
        // A keyboard would turn "sc" and "sts" into words.
        autoCorrect={false}
        spellCheck={false}
        style={{minHeight: Math.min(height, maxHeight), maxHeight}}
      />
      {place.kind !== 'field' && (
        <Check verdict={telling?.verdict?.kind} words={telling && verdictWords(t, telling)} />
      )}
      <Buttons
        place={place}
        empty={text.trim() === ''}
        blocked={problem !== null}
        onEdit={onEdit}
      />
    </View>
  );
}
