export { RootStack as default } from '@/components/navigation/RootStack';
