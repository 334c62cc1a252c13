export { ConversationScreen as default } from '@/components/chat/ConversationScreen';
