import {useAttempt, useLeaveGuard} from '@hooks/common';
import {useStore} from '@hooks/data';
import type {Terms} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {unsavedEdits, type Editable, type Edits} from '@storage/patterns';
import {applyEdit, readTypedLines, withoutEmptySteps} from '@utils/pattern/editing';
import {noteOwnTargets, settleTargets, type Edited} from '@utils/pattern/targets';
import {useCallback, useMemo, useReducer, useState} from 'react';
import {useCheckedPattern} from './useCheckedPattern';
import {useKeptEdits} from './useKeptEdits';

const settled = (pattern: Edited) => settleTargets(withoutEmptySteps(pattern));

/** Edits a draft or a saved pattern. `onSave` stores the result and leaves the screen. */
export function usePatternEditor(
  id: string,
  initial: Edits,
  onSave: (pattern: Editable) => void,
  everySize = false,
) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {settings} = useStore();
  const [opened] = useState(() => {
    const kept = settings.get(unsavedEdits(id));
    const {pattern, termsConfirmed} = kept ?? initial;
    return {pattern: noteOwnTargets(pattern), termsConfirmed, resumed: kept !== null};
  });
  const [state, edit] = useReducer(applyEdit, {pattern: opened.pattern, past: [], typing: null});
  const [termsConfirmed, setTermsConfirmed] = useState(opened.termsConfirmed);
  const [askingTerms, setAskingTerms] = useState(false);
  const {pattern, typing} = state;

  const changed =
    opened.resumed || pattern !== opened.pattern || termsConfirmed !== opened.termsConfirmed;
  const guard = useLeaveGuard(changed);
  const kept = useKeptEdits(
    id,
    useCallback(
      () => (changed ? {pattern: settled(pattern), termsConfirmed} : null),
      [changed, pattern, termsConfirmed],
    ),
    typing !== null,
  );

  const saveIn = (terms: Terms) =>
    attempt(() => {
      // The first of several quick taps has already left this screen.
      if (!navigation.isFocused()) return;
      setAskingTerms(false);
      guard.release();
      onSave(settled({...pattern, terms}));
      kept.drop();
    });

  const termsOpen = pattern.craft === 'crochet' && !termsConfirmed;
  return {
    pattern,
    typing,
    ...useCheckedPattern(state, everySize),
    typedLines: useMemo(() => readTypedLines(state), [state]),
    edit,
    canUndo: state.past.length > 0 || (typing !== null && pattern !== typing.before),
    termsOpen,
    confirmTerms: useCallback((terms: Terms) => {
      edit({kind: 'choose', choice: {terms}});
      setTermsConfirmed(true);
    }, []),
    termsQuestion: askingTerms ? {onPick: saveIn, onClose: () => setAskingTerms(false)} : null,
    save: () => (termsOpen ? setAskingTerms(true) : saveIn(pattern.terms)),
    leaveQuestion: guard.question,
    dropEdits: kept.drop,
    back: () => navigation.goBack(),
  };
}

export type PatternEditing = ReturnType<typeof usePatternEditor>;
