export { ContactGuideScreen as default } from '@/components/chat/ContactGuideScreen';
