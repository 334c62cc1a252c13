import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the spare width, and moves to a line of its own before it gets too narrow to read. */
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', alignContent: 'center', flexWrap: 'wrap', columnGap: space.sm },
  /** Texts that read as one, with a line breaking only between them. */
  phrases: { flexDirection: 'row', flexWrap: 'wrap' },
  baseline: { alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  gutter: { paddingHorizontal: space.lg },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  target: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  tall: { minHeight: size.target },
  /** For times in a column. Inter's tabular set also widens hyphens, so words do without it. */
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
