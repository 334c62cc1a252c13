import { Redirect } from 'expo-router';
import { routes } from '@/constants/routes';

export default function NotFound() {
  return <Redirect href={routes.schedule} />;
}
