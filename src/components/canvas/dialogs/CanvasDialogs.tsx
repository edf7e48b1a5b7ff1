import {Dialog, MenuDialog} from '@components/common';
import type {Canvas} from '@hooks/canvas/useCanvas';
import {PALETTES} from '@loopling/craft';
import clsx from 'clsx';
import Columns from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutList from 'lucide-react-native/icons/layout-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Rows from 'lucide-react-native/icons/rows-3';
import Save from 'lucide-react-native/icons/save';
import Scaling from 'lucide-react-native/icons/scaling';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {ChartFabric} from '../ChartFabric';
import {ChartKey, StitchLine} from '../ChartKey';
import {BandMenu, RepeatDialog} from './BandDialogs';
import type {CanvasDialogProps} from './props';
import {RowDialog} from './RowDialog';
import {DetailsDialog, SizeDialog} from './ShapeDialogs';
import {YarnDialog} from './YarnDialog';

function CanvasMenu({canvas, onClose}: CanvasDialogProps) {
  const {t} = useTranslation();
  const {show} = canvas;
  const items = [
    {label: t('common.save'), icon: Save, onPress: canvas.save},
    {label: t('canvas.menu.steps'), icon: FileText, onPress: canvas.previewSteps},
    {label: t('canvas.menu.fabric'), icon: Eye, onPress: () => show({kind: 'fabric'})},
    {label: t('patterns.detail.start'), icon: Play, onPress: canvas.start},
    {label: t('canvas.tray.rows'), icon: Rows, onPress: () => show({kind: 'band', axis: 'rows'})},
    {
      label: t('canvas.tray.columns'),
      icon: Columns,
      onPress: () => show({kind: 'band', axis: 'columns'}),
    },
    {label: t('canvas.menu.resize'), icon: Scaling, onPress: () => show({kind: 'size'})},
    {label: t('canvas.key.title'), icon: LayoutList, onPress: () => show({kind: 'key'})},
    {label: t('canvas.menu.details'), icon: NotebookPen, onPress: () => show({kind: 'details'})},
  ];
  return <MenuDialog title={canvas.title} items={items} onClose={onClose} />;
}

function StitchChoices({canvas: {chart, terms, palette}, onClose}: CanvasDialogProps) {
  return (
    <View className="-mx-3">
      {PALETTES[chart.craft].map(stitch => (
        <Pressable
          key={stitch.code}
          role="radio"
          aria-checked={stitch === palette.stitch}
          onPress={() => {
            palette.setStitch(stitch);
            onClose();
          }}
          className={clsx(
            'rounded-xl px-3 active:bg-dye-200',
            stitch === palette.stitch && 'bg-dye-100',
          )}>
          <StitchLine stitch={stitch} chart={chart} terms={terms} />
        </Pressable>
      ))}
    </View>
  );
}

export function CanvasDialogs({canvas}: {canvas: Canvas}) {
  const {t} = useTranslation();
  const picture = Math.min(296, useWindowDimensions().width - 64);
  const {dialog, chart, show} = canvas;
  const onClose = () => show(null);
  const props = {canvas, onClose};
  const toRead = {
    onClose,
    actions: [{label: t('common.close'), tone: 'soft' as const, onPress: onClose}],
  };

  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'menu':
      return <CanvasMenu {...props} />;
    case 'details':
      return <DetailsDialog {...props} />;
    case 'size':
      return <SizeDialog {...props} />;
    case 'band':
      return <BandMenu {...props} axis={dialog.axis} />;
    case 'repeat':
      return <RepeatDialog {...props} axis={dialog.axis} />;
    case 'yarn':
      return <YarnDialog {...props} yarn={dialog.yarn} />;
    case 'row':
      return <RowDialog {...props} y={dialog.y} />;
    case 'stitches':
      return (
        <Dialog title={t('canvas.tray.stitches')} {...toRead}>
          <StitchChoices {...props} />
        </Dialog>
      );
    case 'key':
      return (
        <Dialog title={t('canvas.key.title')} {...toRead}>
          <ChartKey chart={chart} terms={canvas.terms} />
        </Dialog>
      );
    case 'fabric':
      return (
        <Dialog title={t('canvas.fabric.title')} {...toRead}>
          <View className="-mx-6 items-center bg-dye-100 py-4">
            <ChartFabric chart={chart} width={picture} height={picture} />
          </View>
        </Dialog>
      );
  }
}
