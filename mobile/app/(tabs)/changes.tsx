export { ChangeListScreen as default } from '@/components/changes/ChangeListScreen';
