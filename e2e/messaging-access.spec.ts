import {
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  ok,
  pdfFile,
  pngFile,
  test,
  upload,
} from './support';
import { publishNotice, push, scriptPush, startChat } from './support/messaging';
import { en, ja } from './support/words';

const LOOKS = [
  {
    words: en,
    largeText: true,
    options: { locale: 'en-US', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  },
  {
    words: ja,
    largeText: false,
    options: { locale: 'ja-JP', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  },
] as const;

for (const { words, largeText, options } of LOOKS) {
  test.describe(`${options.locale}, ${options.colorScheme}, ${options.viewport.width} px`, () => {
    test.use(options);

    test('notices, chat and alerts pass axe, with nothing cut off', async ({ page, server, crew, launch }) => {
      const desk = 'Crew Scheduling and Day of Operations 乗員計画部';
      const pdf = await ok(upload(server.office, pdfFile(), '冬期運航における防除雪氷作業の手順書_改訂第3版_2027.pdf'));
      const image = await ok(upload(server.office, pngFile(), 'gate.png'));
      const body = `滑走路の状態に注意してください。\n\nhttps://example.com/${'manual'.repeat(12)}`;
      await ok(
        server.office.put('/contact-categories', [{ id: 'a', label: 'Schedule', desk, hours: '05:00–23:00 JST' }]),
      );
      await publishNotice(server, 'N1', { senderName: desk, title: 'De-icing', body, attachments: [pdf] });
      const chat = await startChat(server, crew, { desk, topicRef: 'N1' });
      await chat.reply(undefined, { attachmentId: image.id });
      await chat.reply(body, { attachmentId: pdf.id });
      if (largeText) await doubleTextSize(page);
      await scriptPush(page, { status: 'off' });

      async function inspect(text: string) {
        await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
        await expectAccessible(page);
        await expectNothingCutOff(page);
      }
      await launch('/notices');
      await inspect('De-icing');
      await button(page, words.notices.search).click();
      await inspect(words.notices.field.to);
      await button(page, words.common.close).click();
      await page.getByTestId('notice-N1').click();
      await inspect(words.notices.inquire);

      await launch('/chat');
      await inspect(desk);
      await button(page, words.chat.new).click();
      await inspect('05:00–23:00 JST');
      let isSocketOpen = false;
      page.on('websocket', (socket) =>
        socket.on('framereceived', () => (isSocketOpen = true)).on('close', () => (isSocketOpen = false)),
      );
      await launch(chat.route);
      await page.getByRole('textbox').fill('Thanks');
      await expect(page.getByText(pdf.name)).toBeVisible();
      await server.stop();
      await expect.poll(() => isSocketOpen).toBe(false);
      await button(page, words.chat.send).click();
      await inspect(words.chat.notSent);

      await button(page, words.common.back).click();
      await button(page, words.settings.title).click();
      await push(page, 'receive', { type: 'notice', targetId: 'N1' });
      await inspect(words.alerts.off);
    });
  });
}
