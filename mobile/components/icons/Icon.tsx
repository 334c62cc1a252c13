import { size as sizes, usePalette, type ToneName } from '@/theme';
import { glyphs, type IconName } from './meanings';
import { Outline } from './Outline';

interface Props {
  name: IconName;
  size?: number;
  tone?: ToneName;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = sizes.icon, tone = 'muted', label }: Props) {
  const path = / d="([^"]+)"/.exec(glyphs[name].body)?.[1] ?? '';
  return <Outline path={path} size={size} color={usePalette()[tone].ink} label={label} />;
}
