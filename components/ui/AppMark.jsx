import Svg, { Path, Rect } from 'react-native-svg';
import { mark } from '../../theme/mark.json';

export default function AppMark({ size = 56 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={mark.ground} />
      {mark.strokes.map((stroke) => (
        <Path key={stroke.d} fill="none" strokeLinecap="round" strokeLinejoin="round" {...stroke} />
      ))}
    </Svg>
  );
}
