export { NoticeListScreen as default } from '@/components/notices/NoticeListScreen';
