import {MenuDialog} from '@components/common';
import type {ChartedPiece} from '@loopling/craft';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

interface Props {
  pieces: ChartedPiece[];
  /** The size that a chart would be in, where the pattern still has several. */
  size?: string;
  /** With no piece, the copy is edited as text. */
  onPick(piece?: ChartedPiece): void;
  onClose(): void;
}

export function CustomiseDialog({pieces, size, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const charts = pieces.map(charted => ({
    label: charted.piece
      ? t('canvas.customise.pieceAsChart', {piece: charted.piece})
      : t('canvas.customise.asChart'),
    icon: Grid,
    onPress: () => onPick(charted),
  }));
  const message = [t('canvas.customise.message'), size && t('canvas.customise.oneSize', {size})];
  return (
    <MenuDialog
      title={t('canvas.customise.action')}
      message={message.filter(Boolean).join(' ')}
      items={[
        ...charts,
        {label: t('canvas.customise.asText'), icon: Pencil, onPress: () => onPick()},
      ]}
      onClose={onClose}
    />
  );
}
