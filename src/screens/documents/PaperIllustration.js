import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const VALUE_WIDTHS = [44, 38, 32, 44, 38];

function Certificate(groupProps) {
  const { colors } = useTheme();
  const line = { fill: colors.parchmentLine };
  const print = { fill: colors.ink, opacity: 0.55 };
  return (
    <G {...groupProps}>
      <Rect x={1} y={4} width={86} height={110} rx={5} fill={colors.ink} opacity={0.07} />
      <Rect width={86} height={110} rx={4} fill={colors.parchment} />
      <Rect x={5} y={5} width={76} height={100} fill="none" stroke={colors.parchmentLine} strokeWidth={0.8} />
      <Circle cx={43} cy={17} r={6} {...line} opacity={0.7} />
      <Rect x={18} y={28} width={50} height={3} {...print} />
      <Rect x={26} y={34} width={34} height={2} {...print} />
      {VALUE_WIDTHS.map((width, index) => (
        <G key={index}>
          <Rect x={11} y={43 + 8 * index} width={15} height={2} {...line} />
          <Rect x={31} y={42.5 + 8 * index} width={width} height={3} {...print} />
        </G>
      ))}
      <Rect x={11} y={84} width={16} height={16} {...line} />
      <Path d="M48 95q5-9 9-3t8-1t10-1" fill="none" stroke={colors.hero} strokeWidth={1.2} strokeLinecap="round" />
    </G>
  );
}

export function PaperIllustration() {
  return (
    <View aria-hidden>
      <Svg width={170} height={144}>
        <Certificate transform="translate(14 22) rotate(-10)" opacity={0.6} />
        <Certificate transform="translate(68 12) rotate(7)" />
      </Svg>
    </View>
  );
}
