import Svg, { Path } from 'react-native-svg';

export interface OutlineProps {
  path: string;
  size: number;
  color: string;
  label?: string;
}

export function Outline({ path, size, color, label }: OutlineProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" accessible={Boolean(label)} accessibilityLabel={label}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
