export { ScheduleScreen as default } from '@/components/schedule/ScheduleScreen';
