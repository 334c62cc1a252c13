export { ActivationScreen as default } from '@/components/account/ActivationScreen';
