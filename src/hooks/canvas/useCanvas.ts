import {useAttempt, useNotify} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import type {CanvasDesign, Pattern} from '@loopling/contract';
import {countRows, createRowWriter, PALETTES, type Axis, type Brush} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {startProject} from '@storage/projects';
import {TOOL_NAMES, TOOLS, type Lens, type Tool} from '@utils/canvas/tools';
import {useCallback, useDeferredValue, useMemo, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useChartEdits} from './useChartEdits';
import {useDraft} from './useDraft';
import {useSelectedArea} from './useSelectedArea';
import {useShortcuts} from './useShortcuts';

type CanvasDialog =
  | {kind: 'menu' | 'details' | 'size' | 'key' | 'stitches' | 'fabric'}
  | {kind: 'band' | 'repeat'; axis: Axis}
  | {kind: 'yarn'; yarn: number}
  | {kind: 'row'; y: number};

export type Canvas = ReturnType<typeof useCanvas>;

/** The design as it was on opening. From then on its draft is what counts. */
export function useOpenedDesign(designId: string) {
  const store = useStore();
  return useMemo(() => store.get('design', designId), [store, designId]);
}

export function useCanvas(design: CanvasDesign) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const notify = useNotify();

  const draft = useDraft(design);
  const {chart, past, future, title, notes} = useSyncExternalStore(draft.subscribe, draft.get);
  const [terms] = useState(() => store.get('pattern', design.id)?.terms ?? 'us');
  const edits = useChartEdits(draft, terms);
  const selection = useSelectedArea(chart, edits.edit);
  const {select} = selection;

  const [dialog, show] = useState<CanvasDialog | null>(null);
  const [lens, setLens] = useState<Lens | null>(null);
  const [touchedRow, touchRow] = useState(0);
  const [tool, setTool] = useState<Tool>('pencil');
  const [stitch, setStitch] = useState(PALETTES[chart.craft][1]!);
  const [pickedYarn, setYarn] = useState(1);
  const [colouring, setColouring] = useState(false);
  const yarn = Math.min(pickedYarn, chart.yarns.length - 1);
  const brush = useMemo((): Brush => (colouring ? {yarn} : {stitch}), [colouring, yarn, stitch]);
  const pickTool = useCallback(
    (next: Tool) => {
      setTool(next);
      if (next !== 'pan' && next !== 'select') select(null);
    },
    [select],
  );

  // The words follow a frame behind the paint.
  const worded = useDeferredValue(chart);
  const wordedRow = useDeferredValue(touchedRow);
  const written = useMemo(
    () => ({
      worked: worded.worked,
      counts: countRows(worded),
      writer: createRowWriter(worded, terms),
    }),
    [worded, terms],
  );

  const withPattern = (go: (pattern: Pattern) => void) => () =>
    attempt(() => {
      const pattern = draft.write();
      if (!written.counts.some(Boolean)) notify(t('canvas.nothingDrawn'));
      else if (pattern) go(pattern);
    });
  const save = () =>
    attempt(() => {
      draft.write();
      notify(t('canvas.saved'));
    });

  useShortcuts(dialog === null, {
    ...Object.fromEntries(TOOL_NAMES.map(name => [TOOLS[name].key, () => pickTool(name)])),
    'Command+KeyZ': edits.undo,
    'Command+Shift+KeyZ': edits.redo,
    'Command+KeyY': edits.redo,
    'Command+KeyC': selection.copy,
    'Command+KeyV': selection.paste,
    KeyM: selection.mirror,
    Backspace: selection.clear,
    Delete: selection.clear,
    Escape: () => select(null),
    Equal: () => lens?.zoom(1),
    Minus: () => lens?.zoom(-1),
    Digit0: () => lens?.showAll(),
    ArrowLeft: () => lens?.scroll(-1, 0),
    ArrowRight: () => lens?.scroll(1, 0),
    ArrowUp: () => lens?.scroll(0, -1),
    ArrowDown: () => lens?.scroll(0, 1),
  });

  return {
    ...edits,
    title,
    notes,
    terms,
    chart,
    written,
    currentRow: Math.min(wordedRow, worded.rows.length - 1),
    touchRow,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    tool,
    pickTool,
    brush: tool === 'eraser' ? null : brush,
    palette: {stitch, setStitch, yarn, setYarn, colouring, setColouring},
    selection,
    lens,
    setLens,
    dialog,
    show,
    save,
    previewSteps: withPattern(({id}) => navigation.navigate('Pattern', {patternId: id})),
    start: withPattern(pattern =>
      navigation.navigate('Tracker', {projectId: startProject(store, {id: newId(), pattern}).id}),
    ),
    back: useCallback(() => navigation.goBack(), [navigation]),
  };
}
