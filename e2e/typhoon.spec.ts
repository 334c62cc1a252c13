import {
  FEBRUARY,
  PASSWORD,
  button,
  dayOff,
  dutyOn,
  expect,
  expectAccessible,
  expectNothingCutOff,
  feb,
  flyingDay,
  fontsLoaded,
  jst,
  ok,
  test as base,
} from './support';
import { goOffline, setClocks, setVisibility } from './support/steps';
import { BEFORE_TYPHOON, TYPHOON_SENDS } from './support/typhoon';

const test = base.extend<{ sendTyphoon(index: number, language?: 'en' | 'ja'): Promise<string> }>({
  sendTyphoon: ({ page, server, desk }, provide) =>
    provide(async (index, language = 'en') => {
      const { at, days, issuedBy, reason } = TYPHOON_SENDS[index];
      await setClocks(page, server, jst(feb(10), at));
      return (await desk.send(days, { issuedBy, reason: reason[language], respondBy: jst(feb(10), '17:45') })).changeId;
    }),
});

test.beforeEach(({ desk }) => desk.send([...BEFORE_TYPHOON, dayOff(feb(12))], FEBRUARY));

test.describe(() => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 }, serviceWorkers: 'allow' });

  test('a typhoon day in Japanese at 320 px, partly offline', async ({
    page,
    context,
    launch,
    desk,
    server,
    sendTyphoon,
  }) => {
    test.slow();
    const card = (id: string) => page.getByTestId(`change-${id}`);
    const expectWhole = async () => {
      await expectNothingCutOff(page);
      await expectAccessible(page);
    };

    const delay = await sendTyphoon(0, 'ja');
    await launch('/changes');
    await card(delay).getByText('未読').click();
    await expect.poll(async () => (await desk.change(delay)).seenAt).toBe(jst(feb(10), '12:55'));
    await expect(page.getByTestId('since')).toHaveCount(0);
    await button(page, '戻る').click();
    await expect(card(delay)).not.toContainText('未読');

    const diversion = await sendTyphoon(1, 'ja');
    await expect(card(diversion)).toContainText('未読');
    await test.step('the doors close, and the deadhead home is read with no line', async () => {
      await goOffline(page);
      await setClocks(page, server, jst(feb(10), '13:25'));
      await card(diversion).click();
      await expect(page.getByTestId('since')).toContainText('12:55 JST の確認以降');
      await expect(page.getByTestId('job-added')).toContainText(/CS260.*便乗/);
      await button(page, '戻る').click();
      await expect(card(diversion)).not.toContainText('未読');
      await page.reload();
      await expect(page.getByText(/^オフライン/)).toBeVisible();
      await expect(card(diversion)).toContainText(/^2月10日(?!未読).*未承認/);
      expect((await desk.change(diversion)).seenAt).toBeNull();
      await card(diversion).click();
    });

    await sendTyphoon(2, 'ja');
    await sendTyphoon(3, 'ja');
    const live = await sendTyphoon(4, 'ja');
    await test.step('in Fukuoka, the look counts before the server has heard of it', async () => {
      await context.route(/\/seen$/, (route) => route.abort());
      await context.setOffline(false);
      await expect(page.getByTestId('impact')).toContainText('新しい変更に置き換えられました');
      await expectWhole();
      await button(page, '新しい変更を見る').click();
      await expect(page).toHaveURL(`/changes/${live}`);
      await expect(page.getByTestId('lead')).toHaveText('今夜は福岡ステイになります');
      await expect(page.getByTestId('since')).toContainText(/13:25 JST の確認以降.*帰りの便乗は取消：CS260 FUK → HND/);
    });

    await context.unrouteAll();
    await page.reload();
    await expect.poll(async () => (await desk.change(live)).seenAt).toBe(jst(feb(10), '15:55'));
    expect((await desk.change(diversion)).seenAt).toMatch(/T04:25/);
    await expect(page.getByTestId('since')).toContainText(/13:25 JST の確認以降.*帰りの便乗は取消/);
    await expect(page.getByTestId('impact')).toContainText(
      /回答期限まで1時間(50|49)分.*出頭 2月11日\(木\) 11:00 JST（FUK）/,
    );
    await expect(page.getByTestId('since').getByTestId('reason')).toHaveText(
      TYPHOON_SENDS.map(({ at, reason, issuedBy }) => `${at} JST ${reason.ja} · ${issuedBy}`),
    );
    // The columns are approved against proposed, and the deadhead was neither.
    await expect(page.getByTestId('job-removed')).toHaveText([/CS628/, /CS241/]);
    await expectWhole();

    await button(page, '承認').click();
    await page.getByLabel('クルーシステムのパスワード').fill(PASSWORD);
    await button(page, '確定').click();
    await expect(page.getByTestId('impact')).toContainText('承認済み');
    await page.goto('/changes');
    await expect(page.getByText('承認待ちの変更はありません')).toBeVisible();
    await expectWhole();
  });
});

for (const [language, locale] of [
  ['en', 'en-US'],
  ['ja', 'ja-JP'],
] as const) {
  test.describe(() => {
    test.use({ locale });

    test(`five reasons and the first difference show at 390×844 with no scrolling: ${language}`, async ({
      page,
      launch,
      crew,
      sendTyphoon,
    }) => {
      const ids = [];
      for (const index of TYPHOON_SENDS.keys()) {
        ids.push(await sendTyphoon(index, language));
        if (index === 1) await ok(crew.post(`/changes/${ids[1]}/seen`, {}));
      }
      await launch(`/changes/${ids.at(-1)}`);
      await expect(page.getByTestId('since').getByTestId('reason')).toHaveCount(5);
      await fontsLoaded(page);
      await expect(page.getByTestId('job-changed')).toBeInViewport({ ratio: 1 });

      const today = page.getByTestId(`compare-${feb(10)}`);
      await expect(today.getByTestId('job-same')).toHaveCount(0);
      await today.getByRole('button', { expanded: false, name: /^2/ }).click();
      await expect(today.getByTestId('job-same')).toHaveText([/CS013/, /CS018/]);
      await page.getByTestId('since').getByRole('button', { expanded: false }).click();
      await expect(page.getByTestId('since')).toContainText('Hakata Station Hotel');
    });
  });
}

test('long reasons fold, oldest first, and open again', async ({ page, launch, desk, crew }) => {
  let changeId: string;
  for (const [index, { days, reason }] of TYPHOON_SENDS.entries()) {
    ({ changeId } = await desk.send(days, { reason: `${reason.en}. ${'Call the desk if in doubt. '.repeat(3)}` }));
    if (index === 1) await ok(crew.post(`/changes/${changeId}/seen`, {}));
  }
  await launch(`/changes/${changeId}`);
  const since = page.getByTestId('since');
  await expect(since).toContainText(/The deadhead home is gone.*An earlier briefing/);
  await expect(since).not.toContainText('CS628 waits');
  await expect(page.getByTestId('job-changed')).toBeInViewport({ ratio: 1 });
  await since.getByRole('button').click();
  await expect(since.getByTestId('reason')).toHaveCount(5);
});

test('what was read about a date that the replacement no longer covers is said to be gone', async ({
  page,
  launch,
  desk,
}) => {
  const stranded = dutyOn(feb(11), 'DOM, report 08:50, CS241 HND 09:50 FUK 11:45, release 12:15');
  const read = await desk.send([stranded, dutyOn(feb(12), 'DOM, report 09:00, CS242 FUK 10:00 HND 11:35 DH')]);
  await launch(`/changes/${read.changeId}`);
  await expect.poll(async () => (await desk.change(read.changeId)).seenAt).not.toBeNull();
  const { changeId } = await desk.send([flyingDay(feb(11)), dayOff(feb(12))]);
  expect((await desk.change(changeId)).toDate).toBe(feb(11));

  await button(page, 'View newer change').click();
  await expect(page.getByTestId('since')).toContainText(
    /No stay in Fukuoka.*Duty removed on Fri 12: the one from 09:00 JST \(deadhead CS242\)/,
  );
});

test('a withdrawal of what was read stays on top until it is seen, and says what is gone', async ({
  page,
  launch,
  desk,
  crew,
  sendTyphoon,
}) => {
  const id = await sendTyphoon(1);
  await ok(crew.post(`/changes/${id}/seen`, {}));
  await desk.send(BEFORE_TYPHOON);
  await launch('/changes');
  await expect(page.getByRole('heading', { name: 'Withdrawn since you looked' })).toBeVisible();
  await page.getByTestId(`change-${id}`).getByText('Unread').click();
  await expect(page.getByTestId('impact')).toContainText(/^Withdrawn by staffThere is nothing to approve/);
  await expect(page.getByTestId('since')).toContainText('The deadhead home is gone on Wed 10: CS260 FUK → HND');
  await expect(page.getByTestId('since')).toContainText('CS625 goes to KOJ, not FUK');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByText('Nothing is waiting for you')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing is waiting for you')).toBeVisible();
});

test('a replaced change leads to the live one, through more than the phone keeps', async ({ page, launch, desk }) => {
  const ids = [];
  for (let minute = 10; minute < 45; minute++)
    ids.push((await desk.send([flyingDay(feb(12), `10:${minute}`)])).changeId);
  await launch(`/changes/${ids[0]}`);
  await button(page, 'View newer change').click();
  await expect(page).toHaveURL(`/changes/${ids.at(-1)}`);
  await expect(button(page, 'Approve')).toBeVisible();
});

test('a change is seen only once it is on screen with the app in front', async ({
  page,
  launch,
  desk,
  server,
  sendTyphoon,
}) => {
  const id = await sendTyphoon(0);
  await launch('/changes');
  await expect(page.getByTestId(`change-${id}`)).toContainText('Unread');
  await setVisibility(page, 'hidden');
  await page.getByTestId(`change-${id}`).click();
  await expect(page.getByTestId('job-changed')).toBeVisible();
  await page.clock.runFor(2000);

  await setClocks(page, server, jst(feb(10), '13:10'));
  await setVisibility(page, 'visible');
  await expect.poll(async () => (await desk.change(id)).seenAt).toBe(jst(feb(10), '13:10'));
});
