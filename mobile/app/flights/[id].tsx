export { FlightScreen as default } from '@/components/flights/FlightScreen';
