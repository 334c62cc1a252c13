import { ACCOUNT_HEADINGS } from './crew-list';
import type { TableShape } from './table';

const COLUMNS = {
  account: ACCOUNT_HEADINGS,
  date: ['duty date', '日付', '年月日', '勤務日'],
  duty: ['duty code', '勤務', '勤務コード', '勤務区分'],
  trip: ['trip id', 'trip no', 'pairing', 'トリップ', 'パターン', 'パターン番号'],
  pickup: [
    'pickup time',
    'ピックアップ',
    'ピックアップ時刻',
    'ピックアップ時間',
    '迎え',
    '迎え時刻',
    '配車時刻',
    '送迎時刻',
  ],
  report: [
    'report time',
    'rpt',
    'show up',
    'check in',
    'sign on',
    '出頭',
    '出頭時刻',
    '出頭時間',
    '出社',
    '出社時刻',
    'ショーアップ',
  ],
  job: ['job code', '業務', '業務コード', 'ジョブ', 'ジョブコード'],
  flight: ['flight no', 'flight number', 'flt', 'flt no', '便', '便名', '便番号'],
  aircraft: ['aircraft type', '機種', '機材'],
  from: ['origin', 'dep airport', 'departure airport', '出発地', '出発空港', '発地'],
  start: ['start time', 'std', 'dep time', 'departure time', '開始', '開始時刻', '出発時刻', '出発時間'],
  to: ['destination', 'arr airport', 'arrival airport', '到着地', '到着空港', '着地'],
  end: ['end time', 'sta', 'arr time', 'arrival time', '終了', '終了時刻', '到着時刻', '到着時間'],
  release: [
    'release time',
    'rls',
    'check out',
    'sign off',
    '解放',
    '解放時刻',
    '退勤',
    '退勤時刻',
    '退社',
    '退社時刻',
    '勤務終了',
  ],
  deadhead: ['dh', '便乗', 'デッドヘッド'],
  passport: ['passport required', 'パスポート', '旅券'],
  meal: ['meal provided', 'meals', '食事', 'ミール', '機内食'],
  place: ['venue', '場所', '会場'],
  hotel: ['hotel name', 'ホテル', 'ホテル名', '宿泊先', '宿泊ホテル'],
  hotel_phone: [
    'hotel phone number',
    'hotel tel',
    'hotel telephone',
    'ホテル電話',
    'ホテル電話番号',
    '宿泊先電話',
    '宿泊先電話番号',
  ],
  hotel_address: ['ホテル住所', '宿泊先住所'],
  // Not "remarks", 備考 or メモ, where an office keeps what is not meant for crew.
  note: ['crew note', 'crew notes', 'note to crew', '連絡事項', '乗務員への連絡'],
  zone: ['tz', 'time zone', 'タイムゾーン'],
};
export type RosterColumn = keyof typeof COLUMNS;

export const TIME_COLUMNS = ['pickup', 'report', 'start', 'end', 'release'] as const;
export type TimeColumn = (typeof TIME_COLUMNS)[number];

const TEXT_COLUMNS: RosterColumn[] = ['place', 'hotel', 'hotel_phone', 'hotel_address', 'note'];

export const ROSTER_TABLE: TableShape<RosterColumn> = {
  columns: COLUMNS,
  required: ['account', 'date', 'duty'],
  freeText: TEXT_COLUMNS,
  namedExactly: TEXT_COLUMNS,
  commonWords: ['pickup', ...TEXT_COLUMNS],
};
