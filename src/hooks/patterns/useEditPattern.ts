import {useMediaUri, useStore} from '@hooks/data';
import type {Pattern} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {saveEdited} from '@storage/patterns';
import {mediaKeysOf} from '@utils/pattern/pictures';
import {useState} from 'react';
import {useOpenOriginal} from './useOpenOriginal';
import {usePatternEditor} from './usePatternEditor';

export function useEditPattern(pattern: Pattern) {
  const navigation = useNavigation();
  const store = useStore();
  const [opened] = useState(pattern);
  const editor = usePatternEditor(pattern.id, {pattern, termsConfirmed: true}, edited => {
    saveEdited(store, opened, edited);
    navigation.goBack();
  });
  const {leaveQuestion} = editor;

  return {
    editor,
    picture: useMediaUri(mediaKeysOf(pattern)[0] ?? null).uri,
    onOpenOriginal: useOpenOriginal(pattern),
    leaveQuestion: leaveQuestion && {
      onStay: leaveQuestion.onStay,
      onLeave() {
        editor.dropEdits();
        leaveQuestion.onLeave();
      },
    },
  };
}
