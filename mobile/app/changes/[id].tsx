export { ChangeScreen as default } from '@/components/changes/ChangeScreen';
