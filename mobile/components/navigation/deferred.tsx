import { useEffect, type ComponentProps, type ComponentType } from 'react';
import { create } from 'zustand';
import { Failed, Loading, Page } from '@/components/ui';
import { ApiError } from '@/lib/apiError';
import type * as Parts from './deferredParts';

const useParts = create<{ parts?: typeof Parts; failed: boolean }>(() => ({ failed: false }));

export const loadDeferredParts = () =>
  import('./deferredParts').then(
    (parts) => useParts.setState({ parts }),
    () => useParts.setState({ failed: true }),
  );

function Waiting() {
  const failed = useParts((state) => state.failed);
  useEffect(() => void loadDeferredParts(), []);
  return (
    <Page>{failed ? <Failed error={new ApiError('unreachable')} onRetry={loadDeferredParts} /> : <Loading />}</Page>
  );
}

/**
 * A component whose code loads after the schedule is on screen. React.lazy is not used, since Suspense holds back what
 * has loaded for up to 300 ms.
 */
export function deferred<Name extends keyof typeof Parts>(name: Name, Meanwhile: ComponentType | null = Waiting) {
  type Props = ComponentProps<(typeof Parts)[Name]> & object;
  return function Deferred(props: Props) {
    const Part = useParts((state) => state.parts?.[name]) as ComponentType<Props> | undefined;
    return Part ? <Part {...props} /> : Meanwhile && <Meanwhile />;
  };
}
