export { Gallery as default } from '@/components/ui/Gallery';
