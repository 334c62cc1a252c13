export { ConversationListScreen as default } from '@/components/chat/ConversationListScreen';
