// The words on screen, for changes from the seeded generator, against its minute-by-minute model.
import { ZONE_MODES, readClock, reviewChange, rosterContext, stepsOf, summarize } from '@crewsched/core';
import { i18n } from '@/lib/i18n';
import { dateNamer, plainSentence } from '@/lib/impactText';
import { CODES, PLACES, msAt, newStarts, sampleChanges } from '../../core/test/irregular';

const samples = sampleChanges(300).map(({ person, days, proposed, change }) => {
  const context = rosterContext(CODES, person, PLACES);
  const now = Date.parse(change.issuedAt);
  const { lead, lines } = summarize(reviewChange(change, days, [], context).impacts, now);
  return {
    lines: [lead, ...lines],
    reader: { context, now, nameDate: dateNamer(i18n.t, change) },
    starts: newStarts(days, proposed),
  };
});

describe.each(['en', 'ja'])('in %s', (language) => {
  test.each(ZONE_MODES)('every sentence is whole, and each new start is given in %s', async (mode) => {
    await i18n.changeLanguage(language);
    for (const { lines, reader, starts } of samples) {
      const text = lines.map((line) => plainSentence(i18n.t, line, { ...reader, mode })).join('\n');
      expect(text).not.toMatch(/undefined|null|NaN|Infinity|[{}*]|impact\.| {2}| [,:]/);
      for (const { duty, minute } of starts) {
        const step = stepsOf(duty).find(({ epochMs }) => epochMs === msAt(minute))!;
        expect(text).toContain(readClock(step, mode).time);
      }
    }
    expect(samples.flatMap(({ starts }) => starts).length).toBeGreaterThan(50);
  });
});
