import { deferred } from '@/components/navigation/deferred';

export default deferred('ChangeListScreen');
