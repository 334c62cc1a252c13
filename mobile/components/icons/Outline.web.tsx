import type { OutlineProps } from './Outline';

const KEEP_SIZE = { flexShrink: 0 };

export function Outline({ path, size, color, label }: OutlineProps) {
  return (
    <svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={KEEP_SIZE}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    >
      <path d={path} fill={color} />
    </svg>
  );
}
