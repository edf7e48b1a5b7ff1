import type {Canvas} from '@hooks/canvas/useCanvas';
import clsx from 'clsx';
import {useWindowDimensions, View} from 'react-native';
import {DrawingBoard} from './board/DrawingBoard';
import {ToolBar} from './ToolBar';
import {Tray} from './Tray';
import {RowsPanel, WrittenRows} from './WrittenRows';

const WIDE = 660;
const PANEL_SHARE = 0.26;

/** The chart, its rows in words, and the tools. */
export function Studio({canvas}: {canvas: Canvas}) {
  const {width, height} = useWindowDimensions();
  const wide = width >= WIDE;
  const rows = {written: canvas.written, currentRow: canvas.currentRow, show: canvas.show};
  return (
    <>
      <View className="flex-1 flex-row">
        {wide && (
          <View className="w-1/3 max-w-[360px] border-r border-line bg-surface">
            <WrittenRows {...rows} />
          </View>
        )}
        <DrawingBoard canvas={canvas} />
      </View>
      {!wide && <RowsPanel {...rows} width={width - 12} height={height * PANEL_SHARE} />}
      <View
        className={clsx(
          'border-t border-line bg-surface',
          wide && 'flex-row-reverse items-center',
        )}>
        <View
          className={clsx(
            'h-[72px] flex-row items-center border-line',
            wide ? 'flex-1 border-l' : 'border-b',
          )}>
          <Tray canvas={canvas} />
        </View>
        <View className={clsx(wide && 'w-1/3 min-w-[320px] max-w-[360px]')}>
          <ToolBar tool={canvas.tool} onPick={canvas.pickTool} />
        </View>
      </View>
    </>
  );
}
