import {AppText} from '@components/common';
import type {Area, Bracket} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {placeOf} from './Tiles';

interface Props {
  columns: number;
  rows: number;
  cell: number;
  brackets: Bracket[];
  selection?: Area | null;
  litRow?: number;
}

/** What lies over the cells: repeats, the selection and the row being worked. */
export const Marks = memo(function Marks({
  columns,
  rows,
  cell,
  brackets,
  selection,
  litRow,
}: Props) {
  const {art, page} = useTheme();
  const over = (part: Partial<Area>) =>
    placeOf({left: 0, right: columns - 1, bottom: 0, top: rows - 1, ...part}, cell);
  // The white rim keeps a mark in sight on yarn of its own colour.
  const outline = {
    borderWidth: 2.5,
    borderColor: art[700],
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: '#ffffff',
  } as const;
  const veil = {backgroundColor: `${page}88`};
  return (
    <>
      <View testID="chart-cells" style={over({})} />
      {brackets.map(({axis, from, to, times}) => (
        <View
          key={`${axis} ${from} ${to}`}
          className="items-center"
          style={[
            over(axis === 'rows' ? {bottom: from, top: to} : {left: from, right: to}),
            outline,
            {borderWidth: 2, borderColor: art[950]},
          ]}>
          <View
            className={clsx(
              'absolute w-16',
              axis === 'rows' ? 'right-0 -top-3 items-end' : '-top-3.5 items-center',
            )}>
            <AppText
              variant="caption"
              allowFontScaling={false}
              className="overflow-hidden rounded-lg px-1.5 font-bold"
              style={{backgroundColor: art[300], color: art[950]}}>
              ×{times}
            </AppText>
          </View>
        </View>
      ))}
      {selection && <View style={[over(selection), outline, {backgroundColor: `${art[400]}48`}]} />}
      {litRow !== undefined && (
        <>
          <View style={[over({top: litRow - 1}), veil]} />
          <View style={[over({bottom: litRow + 1}), veil]} />
          <View testID="lit-row" style={[over({bottom: litRow, top: litRow}), outline]} />
        </>
      )}
    </>
  );
});
