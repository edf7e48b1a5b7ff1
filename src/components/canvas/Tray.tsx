import {AppText} from '@components/common';
import type {Canvas} from '@hooks/canvas/useCanvas';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Columns from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import Maximize from 'lucide-react-native/icons/maximize';
import Rows from 'lucide-react-native/icons/rows-3';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Palette} from './Palette';
import {TrayButton} from './TrayButton';

function Hint({children}: {children: string}) {
  return (
    <AppText
      variant="small"
      colour="muted"
      aria-live="polite"
      maxFontSizeMultiplier={1.1}
      className="flex-1 px-4 text-center">
      {children}
    </AppText>
  );
}

/** The options of the tool in hand. */
export function Tray({canvas}: {canvas: Canvas}) {
  const {t} = useTranslation();
  const {tool, selection, lens, show} = canvas;
  if (tool === 'eraser') return <Hint>{t('canvas.tray.eraser')}</Hint>;
  if (tool === 'pan')
    return (
      <View className="flex-1 flex-row justify-center gap-4">
        <TrayButton
          icon={ZoomOut}
          label={t('canvas.tray.zoomOut')}
          onPress={() => lens?.zoom(-1)}
        />
        <TrayButton icon={ZoomIn} label={t('canvas.tray.zoomIn')} onPress={() => lens?.zoom(1)} />
        <TrayButton icon={Maximize} label={t('canvas.tray.fit')} onPress={() => lens?.showAll()} />
      </View>
    );
  if (tool !== 'select')
    return (
      <Palette {...canvas.palette} yarns={canvas.chart.yarns} terms={canvas.terms} show={show} />
    );
  if (!selection.area)
    return <Hint>{t(selection.canPaste ? 'canvas.tray.copied' : 'canvas.tray.select')}</Hint>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-evenly">
      <TrayButton
        icon={Rows}
        label={t('canvas.tray.rows')}
        onPress={() => show({kind: 'band', axis: 'rows'})}
      />
      <TrayButton
        icon={Columns}
        label={t('canvas.tray.columns')}
        onPress={() => show({kind: 'band', axis: 'columns'})}
      />
      <TrayButton icon={Copy} label={t('canvas.tray.copy')} onPress={selection.copy} />
      <TrayButton
        icon={ClipboardPaste}
        label={t('canvas.tray.paste')}
        disabled={!selection.canPaste}
        onPress={selection.paste}
      />
      <TrayButton
        icon={FlipHorizontal}
        label={t('canvas.tray.mirror')}
        onPress={selection.mirror}
      />
      <TrayButton icon={FlipVertical} label={t('canvas.tray.flip')} onPress={selection.flip} />
      <TrayButton icon={Eraser} label={t('canvas.tray.clear')} onPress={selection.clear} />
    </ScrollView>
  );
}
