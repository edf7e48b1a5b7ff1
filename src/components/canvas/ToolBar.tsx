import {RoundButton} from '@components/common';
import {TOOL_NAMES, type Tool} from '@utils/canvas/tools';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const ICONS = {
  pencil: Pencil,
  eraser: Eraser,
  fill: PaintBucket,
  line: Slash,
  rectangle: Square,
  select: SquareDashed,
  pan: Hand,
};

export const ToolBar = memo(function ToolBar({
  tool,
  onPick,
}: {
  tool: Tool;
  onPick(tool: Tool): void;
}) {
  const {t} = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t('canvas.tools.label')}
      className="w-full max-w-[440px] flex-row justify-evenly self-center py-1.5">
      {TOOL_NAMES.map(name => (
        <RoundButton
          key={name}
          icon={ICONS[name]}
          label={t(`canvas.tools.${name}`)}
          size={44}
          tone={name === tool ? 'primary' : 'plain'}
          checked={name === tool}
          onPress={() => onPick(name)}
        />
      ))}
    </View>
  );
});
