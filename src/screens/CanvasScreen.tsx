import {CanvasDialogs, Studio} from '@components/canvas';
import {HeaderButton, Screen} from '@components/common';
import {PatternGone} from '@components/pattern';
import {useCanvas, useOpenedDesign, type Canvas} from '@hooks/canvas/useCanvas';
import type {CanvasDesign} from '@loopling/contract';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

const ROOM_FOR_PREVIEW = 380;

const Actions = memo(function Actions({
  canUndo,
  canRedo,
  undo,
  redo,
  show,
}: Pick<Canvas, 'canUndo' | 'canRedo' | 'undo' | 'redo' | 'show'>) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  return (
    <>
      <HeaderButton icon={Undo} label={t('canvas.undo')} disabled={!canUndo} onPress={undo} />
      <HeaderButton icon={Redo} label={t('canvas.redo')} disabled={!canRedo} onPress={redo} />
      {width >= ROOM_FOR_PREVIEW && (
        <HeaderButton
          icon={Eye}
          label={t('canvas.menu.fabric')}
          onPress={() => show({kind: 'fabric'})}
        />
      )}
      <HeaderButton
        icon={EllipsisVertical}
        label={t('canvas.more')}
        onPress={() => show({kind: 'menu'})}
      />
    </>
  );
});

function OpenCanvas({design}: {design: CanvasDesign}) {
  const canvas = useCanvas(design);
  const {canUndo, canRedo, undo, redo, show} = canvas;
  return (
    <Screen
      title={canvas.title}
      onBack={canvas.back}
      actions={<Actions {...{canUndo, canRedo, undo, redo, show}} />}>
      <Studio canvas={canvas} />
      <CanvasDialogs canvas={canvas} />
    </Screen>
  );
}

export function CanvasScreen({route}: StaticScreenProps<{designId: string}>) {
  const {goBack} = useNavigation();
  const design = useOpenedDesign(route.params.designId);
  return design ? <OpenCanvas key={design.id} design={design} /> : <PatternGone onBack={goBack} />;
}
