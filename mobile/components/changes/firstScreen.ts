// Decides what folds, so that a comparison's first difference shows without scrolling. Heights are estimated from the
// text, since measuring them would cost a second layout before the first paint.
import type { ChangeReason, Summary, SummaryLine } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { plainSentence, type Reader } from '@/lib/impactText';
import { emsOf } from '@/lib/textWidth';
import { size, space, typeScale, type TextKind } from '@/theme';
import type { SinceRead } from './useSinceRead';

/** A smaller screen, or larger text, folds no more than this one does: it scrolls. */
const LEAST_SCREEN = { width: 390, height: 844 };

interface Screen {
  width: number;
  height: number;
  /** What the status bar and home bar take of the height. */
  barsHeight: number;
}

/** At the usual text size, each with the gap that follows it. */
const HEIGHTS = {
  headerAndFooter: 136,
  banner: 52,
  stepper: 52,
  bareSpotlight: 84,
  deadline: 22,
  bareReasons: 52,
  rule: 9,
  barsAndTitles: 138,
  row: 72,
};

function textHeight(text: string, kind: TextKind, width: number): number {
  const { fontSize, lineHeight } = typeScale[kind];
  return Math.ceil((emsOf(text) * fontSize) / width) * lineHeight + space.xs;
}

export interface Contents {
  summary: Summary;
  reader: Reader;
  nextCall?: string;
  since?: SinceRead;
  reasons: ChangeReason[];
  stamp(utc: string): string;
  /** The unchanged rows above the first difference, and whether they may fold. */
  leadIn: { rows: number; canFold: boolean };
  has: Record<'banner' | 'stepper' | 'deadline', boolean>;
}

export interface FirstScreen {
  summaryLines: SummaryLine[];
  sinceLines: SummaryLine[];
  reasons: ChangeReason[];
  foldsLeadIn: boolean;
}

export function fitFirstScreen(t: TFunction, contents: Contents, screen: Screen): FirstScreen {
  const { summary, reader, nextCall, since, reasons, stamp, leadIn, has } = contents;
  const width = Math.min(Math.max(screen.width, LEAST_SCREEN.width), size.column) - 4 * space.lg;
  const lineHeight = (lineReader: Reader) => (line: SummaryLine) =>
    textHeight(plainSentence(t, line, lineReader), 'small', width - size.iconSmall - space.sm);
  const summaryHeight = lineHeight(reader);
  const sinceHeight = lineHeight(since?.reader ?? reader);
  const reasonHeight = ({ issuedAt, issuedBy, reason }: ChangeReason) =>
    textHeight(`${stamp(issuedAt)} ${reason ?? ''} · ${issuedBy}`, 'small', width);
  const leadInHeight = leadIn.rows * HEIGHTS.row;

  let room = [
    screen.barsHeight,
    HEIGHTS.headerAndFooter + HEIGHTS.bareSpotlight + HEIGHTS.bareReasons + HEIGHTS.barsAndTitles + HEIGHTS.row,
    ...(['banner', 'stepper', 'deadline'] as const).map((part) => (has[part] ? HEIGHTS[part] : 0)),
    textHeight(plainSentence(t, summary.lead, reader), 'heading', width),
    nextCall ? textHeight(nextCall, 'body', width) : 0,
    since ? textHeight(since.headline, 'strong', width) + HEIGHTS.rule : 0,
    leadIn.canFold ? 0 : leadInHeight,
  ].reduce((left, height) => left - height, Math.max(screen.height, LEAST_SCREEN.height));

  const shown = new Set<SummaryLine | ChangeReason>();
  function show<Item extends SummaryLine | ChangeReason>(
    items: Item[] = [],
    heightOf: (item: Item) => number,
    when: 'always' | 'while there is room' = 'while there is room',
  ) {
    for (const item of items.filter((candidate) => !shown.has(candidate))) {
      const height = heightOf(item);
      if (height <= room || when === 'always') {
        room -= height;
        shown.add(item);
      }
      // A month's small shifts can be too long for any screen, and must not keep out what follows them.
      if (!shown.has(item) && !Array.isArray(item)) return;
    }
  }
  show(summary.neverFolded, summaryHeight, 'always');
  show(since?.summary.neverFolded, sinceHeight, 'always');
  show(reasons.slice(-1), reasonHeight, 'always');
  show([...reasons].reverse(), reasonHeight);
  show(since?.summary.foldable, sinceHeight);
  show(summary.foldable, summaryHeight);

  return {
    summaryLines: summary.lines.filter((line) => shown.has(line)),
    sinceLines: since?.summary.lines.filter((line) => shown.has(line)) ?? [],
    reasons: reasons.filter((reason) => shown.has(reason)),
    foldsLeadIn: leadIn.canFold && leadInHeight > room,
  };
}
