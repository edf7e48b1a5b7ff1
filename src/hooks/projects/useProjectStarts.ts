import type {Action} from '@components/common';
import {useAttempt} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import {useNavigation} from '@react-navigation/native';
import {startPlainCounter} from '@storage/projects';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Tally5 from 'lucide-react-native/icons/tally-5';
import {useTranslation} from 'react-i18next';

/** The ways to begin a project, the usual one first. */
export function useProjectStarts(): Action[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();

  function countPlainly() {
    const {id} = startPlainCounter(store, {id: newId(), name: t('projects.counterName')});
    navigation.navigate('Tracker', {projectId: id});
  }

  return [
    {
      label: t('projects.browse'),
      icon: BookOpen,
      onPress: () => navigation.navigate('Tabs', {screen: 'Library'}),
    },
    {
      label: t('projects.convert'),
      icon: FileText,
      onPress: () => navigation.navigate('Tabs', {screen: 'Create'}),
    },
    {label: t('projects.plainCounter'), icon: Tally5, onPress: () => attempt(countPlainly)},
  ];
}
