import {useAttempt, useSelection} from '@hooks/common';
import {useRecords, useSetting} from '@hooks/data';
import {PROJECT_STATES, type Project, type ProjectState} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {projectOrderSetting} from '@storage/projectOrder';
import {inOrder, type ProjectOrder} from '@utils/projectOrder';
import {useMemo, useState} from 'react';
import {useProjectDialogs} from './useProjectDialogs';
import {useProjectStarts} from './useProjectStarts';

export function useMyProjects() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const all = useRecords('project');
  const [state, setState] = useState<ProjectState>('active');
  const [order, setOrder] = useSetting(projectOrderSetting);
  const selection = useSelection();
  const dialogs = useProjectDialogs(selection.stop);
  const shown = useMemo(
    () =>
      inOrder(
        all.filter(project => project.state === state),
        order,
      ),
    [all, state, order],
  );
  const selected = shown.filter(({id}) => selection.ids?.has(id));

  return {
    state,
    tabs: PROJECT_STATES.map(value => ({
      value,
      total: all.filter(project => project.state === value).length,
    })),
    showState(next: ProjectState) {
      selection.stop();
      setState(next);
    },
    shown,
    emptiness: all.length === 0 && state === 'active' ? ('none' as const) : state,
    starts: useProjectStarts(),
    order,
    sort: (change: Partial<ProjectOrder>) => attempt(() => setOrder({...order, ...change})),
    selection,
    selectedTotal: selected.length,
    askToDeleteSelected: () => dialogs.show({kind: 'delete', projects: selected}),
    dialogs,
    press({id}: Project) {
      if (selection.ids) selection.toggle(id);
      else navigation.navigate('Tracker', {projectId: id});
    },
  };
}
