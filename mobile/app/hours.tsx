export { HoursScreen as default } from '@/components/hours/HoursScreen';
