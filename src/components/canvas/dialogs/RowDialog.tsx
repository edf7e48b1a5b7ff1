import {Field} from '@components/common';
import {rowName} from '@utils/canvas/words';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CanvasDialogProps} from './props';
import {TypingDialog} from './TypingDialog';

/** Type a row, and the chart follows. */
export function RowDialog({canvas, y, onClose}: CanvasDialogProps & {y: number}) {
  const {t} = useTranslation();
  const {counts, writer, worked} = canvas.written;
  const count = counts[y];
  const standing = count ? writer.write(y, count.number) : '';
  const [text, setText] = useState(standing);
  const [problem, setProblem] = useState<string>();

  function draw() {
    const refusal = text === standing ? undefined : canvas.typeRow(y, text);
    if (refusal) return setProblem(refusal);
    canvas.touchRow(y);
    onClose();
  }

  return (
    <TypingDialog
      title={rowName(t, worked, count)}
      unsaved={text !== standing}
      onClose={onClose}
      confirm={{label: t('canvas.rows.draw'), onPress: draw}}>
      <Field
        label={t('canvas.rows.field')}
        hint={t(`canvas.rows.example.${canvas.chart.craft}`)}
        error={problem}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </TypingDialog>
  );
}
