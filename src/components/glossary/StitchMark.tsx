import {stitchSymbol, type StitchForm} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import Svg, {Path} from 'react-native-svg';

/** A stitch's chart symbol. A wide one, such as a cable, shrinks to three cells' width. */
export function StitchMark({form, size}: {form: StitchForm; size: number}) {
  const {ink} = useTheme();
  const {cells, stroke, fill} = stitchSymbol(form);
  return (
    <Svg width={size * Math.min(cells, 3)} height={size} viewBox={`0 0 ${cells} 1`}>
      {fill !== '' && <Path d={fill} fill={ink} />}
      {stroke !== '' && (
        <Path
          d={stroke}
          fill="none"
          stroke={ink}
          strokeWidth={0.06}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
