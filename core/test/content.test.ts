import { expect, test } from 'vitest';
import { DAY_FIELDS, JOB_FIELDS, anythingDiffers, contentDiffers, leadOf } from '../src';
import { A, B, C, duty, epoch, feb, impactsOf, off } from './builders';
import { DAY_EDITS, JOB_EDITS } from './field-edits';

const day = duty(10, [A]);
const withJob = (edit) => ({ ...day, jobs: [{ ...day.jobs[0], ...edit }] });
const verdictOn = (edited) => ({
  needsApproval: contentDiffers([day], [edited]),
  differs: anythingDiffers([day], [edited]),
});
const leadDates = (edited) => leadOf(impactsOf([day], [edited]), epoch(1, '12:00')).dates;

test('every field that is compared has a case here', () => {
  expect(Object.keys(JOB_EDITS).sort()).toEqual(JOB_FIELDS.toSorted());
  expect(Object.keys({ ...DAY_EDITS.content, ...DAY_EDITS.information }).sort()).toEqual(DAY_FIELDS.toSorted());
});

test.each(Object.entries(JOB_EDITS))("a job's %s needs approval, and is summed up", (_field, edit) => {
  expect(verdictOn(withJob(edit))).toEqual({ needsApproval: true, differs: true });
  expect(leadDates(withJob(edit))).toContain(feb(10));
});

test.each(Object.entries(DAY_EDITS.content))("a day's %s needs approval, and is summed up", (_field, edit) => {
  expect(verdictOn({ ...day, ...edit })).toEqual({ needsApproval: true, differs: true });
  expect(leadDates({ ...day, ...edit })).toContain(feb(10));
});

test.each(Object.entries(DAY_EDITS.information))("a day's %s differs, but needs no approval", (_field, edit) => {
  expect(verdictOn({ ...day, ...edit })).toEqual({ needsApproval: false, differs: true });
});

test.each(Object.entries(DAY_EDITS.derived))("a day's %s is no difference", (_field, edit) => {
  expect(verdictOn({ ...day, ...edit })).toEqual({ needsApproval: false, differs: false });
});

test.each(['hotel', 'phone', 'address'])("a stay's %s alone differs", (field) => {
  const { stay } = DAY_EDITS.information.stay;
  expect(anythingDiffers([{ ...day, stay }], [{ ...day, stay: { ...stay, [field]: 'other' } }])).toBe(true);
});

test.each([
  ['another id', { id: 'other' }],
  ['another name for the same clock', { depTz: 'Japan', arrTz: 'Asia/Seoul' }],
  ['another spelling of its start', { startUtc: '2027-02-10T10:00:00+09:00' }],
  ['another spelling of its number', { flightNo: 'cs 53', flightId: 'CS53-20270210-HND' }],
])('a job with %s is no difference', (_kind, edit) => {
  expect(verdictOn(withJob(edit))).toEqual({ needsApproval: false, differs: false });
});

test("the order of a date's duties and jobs is no difference, but which duty holds a job is", () => {
  const first = duty(10, [A, B]);
  const second = duty(10, [C]);
  expect(contentDiffers([first, second], [second, { ...first, jobs: first.jobs.toReversed() }])).toBe(false);
  const regrouped = [
    { ...first, jobs: [first.jobs[0]] },
    { ...second, jobs: [first.jobs[1], ...second.jobs] },
  ];
  expect(contentDiffers([first, second], regrouped)).toBe(true);
});

test('a blank date differs from a day off', () => {
  expect(contentDiffers([], [off(10)])).toBe(true);
});
