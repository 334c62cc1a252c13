import type { Alert } from './contract';

/** The Android notification channel that the app creates and the server names. */
export const ALERT_CHANNEL_ID = 'alerts';

/** All that is pushed to a phone that has yet to give its password after a restore. It is never sent by socket. */
export const PASSWORD_ALERT = { type: 'password_needed', targetId: null } as const;

export type PushAlert = Alert | typeof PASSWORD_ALERT;

const WORDING = {
  en: {
    schedule_change: { title: 'Schedule change', body: 'Tap to review it.' },
    schedule_published: { title: 'Schedule published', body: 'New dates are on your schedule.' },
    flight_memo: { title: 'Flight memo', body: 'One of your flights has a new memo.' },
    flight_status: { title: 'Flight status', body: 'There is news of one of your flights.' },
    chat: { title: 'New message', body: 'Staff sent you a message.' },
    notice: { title: 'New notice', body: 'Staff published a notice.' },
    password_needed: { title: 'Your schedule is not updating', body: 'Open the app and enter your password.' },
  },
  ja: {
    schedule_change: { title: '勤務変更', body: 'タップして確認してください。' },
    schedule_published: { title: 'スケジュール公開', body: '新しい日程が公開されました。' },
    flight_memo: { title: 'フライトメモ', body: '乗務便に新しいメモがあります。' },
    flight_status: { title: '運航情報', body: '乗務便の運航情報が更新されました。' },
    chat: { title: '新着メッセージ', body: '担当者からメッセージが届きました。' },
    notice: { title: '新しいお知らせ', body: 'お知らせが掲載されました。' },
    password_needed: {
      title: 'スケジュールの更新が止まっています',
      body: 'アプリを開いてパスワードを入力してください。',
    },
  },
};

/** With no target, the same type announces newly published dates. */
export const kindOfAlert = ({ type, targetId }: PushAlert) =>
  type === 'schedule_change' && targetId === null ? 'schedule_published' : type;

export const concernsChange = (alert: PushAlert) => kindOfAlert(alert) === 'schedule_change';

/** Anyone can read a lock screen, so this says what kind of thing happened and nothing about it. */
export const lockScreenText = (alert: PushAlert, language: keyof typeof WORDING) =>
  WORDING[language][kindOfAlert(alert)];
