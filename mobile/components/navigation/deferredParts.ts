// All that the schedule's first paint does not need. It is one chunk: with several, Metro would move what they share
// into the first download.
export { ActivationScreen } from '@/components/account/ActivationScreen';
export { SettingsScreen } from '@/components/account/SettingsScreen';
export { AlertHost } from '@/components/alerts/AlertHost';
export { ExportButton } from '@/components/calendar/ExportButton';
export { ChangeListScreen } from '@/components/changes/ChangeListScreen';
export { ChangeScreen } from '@/components/changes/ChangeScreen';
export { ContactGuideScreen } from '@/components/chat/ContactGuideScreen';
export { ConversationListScreen } from '@/components/chat/ConversationListScreen';
export { ConversationScreen } from '@/components/chat/ConversationScreen';
export { FlightScreen } from '@/components/flights/FlightScreen';
export { NoticeListScreen } from '@/components/notices/NoticeListScreen';
export { NoticeScreen } from '@/components/notices/NoticeScreen';
export { Gallery } from '@/components/ui/Gallery';
