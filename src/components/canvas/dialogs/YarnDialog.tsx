import {ConfirmDialog, Swatches} from '@components/common';
import {YARN_COLOURS, YARN_NAMES} from '@constants/yarnColours';
import {yarnLetter} from '@loopling/craft';
import {unusedColour} from '@utils/canvas/yarns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ColorPicker, {HueSlider, Panel1} from 'reanimated-color-picker';
import type {CanvasDialogProps} from './props';

/** The colour of one yarn, or of a new one. */
export function YarnDialog({canvas, yarn, onClose}: CanvasDialogProps & {yarn: number}) {
  const {t} = useTranslation();
  const {yarns} = canvas.chart;
  const [colour, setColour] = useState(yarns[yarn] ?? unusedColour(yarns));

  function keep() {
    canvas.dye(yarn, colour);
    canvas.palette.setYarn(yarn);
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('canvas.yarn.name', {letter: yarnLetter(yarn)})}
      onClose={onClose}
      confirm={{label: t('common.done'), onPress: keep}}>
      <Swatches
        label={t('canvas.yarn.colour')}
        options={YARN_NAMES.map(name => ({
          value: YARN_COLOURS[name],
          label: t(`canvas.yarn.colours.${name}`),
        }))}
        value={colour}
        onChange={setColour}
      />
      <ColorPicker
        value={colour}
        sliderThickness={44}
        thumbSize={44}
        boundedThumb
        style={{gap: 12}}
        onCompleteJS={({hex}) => setColour(hex.slice(0, '#rrggbb'.length))}>
        <Panel1
          accessibilityLabel={t('canvas.yarn.shade')}
          style={{height: 120, borderRadius: 22}}
        />
        <HueSlider accessibilityLabel={t('canvas.yarn.hue')} style={{borderRadius: 22}} />
      </ColorPicker>
    </ConfirmDialog>
  );
}
