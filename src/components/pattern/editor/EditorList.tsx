import {AppText, PillButton, PillTabs} from '@components/common';
import type {PatternEditing} from '@hooks/patterns/usePatternEditor';
import type {Terms} from '@loopling/craft';
import type {FlashListRef} from '@shopify/flash-list';
import {isBeingTyped, type Edit, type Typing} from '@utils/pattern/editing';
import type {Entry} from '@utils/pattern/outline';
import Plus from 'lucide-react-native/icons/plus';
import {memo, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StepList} from '../StepList';
import {DetailsEditor} from './DetailsEditor';
import {EditableEntry, type StepQuestion} from './EditableEntry';
import {EditorSummary} from './EditorSummary';

export type EditorView = 'steps' | 'details';

interface Props {
  view: EditorView;
  onView(view: EditorView): void;
  listRef: Ref<FlashListRef<Entry>>;
  checked: PatternEditing['checked'];
  typing: Typing | null;
  picture: string | null;
  recognised: boolean;
  termsOpen: boolean;
  onConfirmTerms(terms: Terms): void;
  onEdit(edit: Edit): void;
  onAsk(question: StepQuestion): void;
}

/** The pattern as it reads, in which anything can be tapped to change it. */
export const EditorList = memo(function EditorList(props: Props) {
  const {
    listRef,
    view,
    checked,
    typing,
    picture,
    recognised,
    termsOpen,
    onConfirmTerms,
    onEdit,
    onAsk,
  } = props;
  const {pattern, entries, tally} = checked;
  const {t} = useTranslation();

  const header = (
    <View className="gap-3">
      <EditorSummary
        {...tally}
        title={pattern.title}
        picture={picture}
        craft={pattern.craft}
        terms={termsOpen ? undefined : pattern.terms}
        recognised={recognised}
        onConfirmTerms={onConfirmTerms}
        onEdit={onEdit}
      />
      <PillTabs
        label={t('patterns.edit.views')}
        options={[
          {value: 'steps', label: t('patterns.detail.steps')},
          {value: 'details', label: t('patterns.edit.details')},
        ]}
        value={view}
        onChange={props.onView}
      />
      <AppText variant="small" colour="muted" className="text-center">
        {t('patterns.edit.tapToEdit')}
      </AppText>
      {view === 'details' && <DetailsEditor pattern={pattern} onEdit={onEdit} />}
    </View>
  );

  const footer = (
    <PillButton
      tone="surface"
      icon={Plus}
      label={t('patterns.edit.addStep')}
      onPress={() => onEdit({kind: 'addBelow', stepIndex: pattern.steps.length - 1})}
      className="mt-4"
    />
  );

  return (
    <StepList
      ref={listRef}
      data={view === 'steps' ? entries : []}
      renderItem={({item}) => (
        <EditableEntry
          entry={item}
          lit={item.kind === 'line' && isBeingTyped(typing, item)}
          recognised={recognised ? pattern : null}
          onEdit={onEdit}
          onAsk={onAsk}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={view === 'steps' ? footer : null}
    />
  );
});
