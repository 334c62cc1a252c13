// The words for each state that an approval can be in.
import { APPROVAL_TRIES } from '@crewsched/core';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/icons/meanings';
import type { Doubt, Outcome } from '@/stores/attempts';
import type { ToneName } from '@/theme';
import type { Tries } from './useTries';

export interface Verdict {
  tone: ToneName;
  icon: IconName;
  title: string;
  lines: string[];
}

const refusal = (title: string, ...lines: string[]): Verdict => ({ tone: 'danger', icon: 'warning', title, lines });

const doubt = (t: TFunction, ...lines: string[]): Verdict => ({
  tone: 'warning',
  icon: 'time',
  title: t('approval.unconfirmed'),
  lines,
});

export const notApprovedVerdict = (t: TFunction, ...lines: string[]) => refusal(t('approval.notApproved'), ...lines);

export const offlineVerdict = (t: TFunction): Verdict => ({
  ...refusal(t('failure.unreachable'), t('approval.why.offline')),
  icon: 'offline',
});

export const lockedVerdict = (t: TFunction, { lockedForSec }: Tries): Verdict => ({
  ...refusal(
    t('approval.locked'),
    t('approval.lockedFor', {
      minutes: Math.floor(lockedForSec / 60),
      seconds: String(lockedForSec % 60).padStart(2, '0'),
    }),
  ),
  icon: 'locked',
});

function passwordVerdict(t: TFunction, tries: Tries): Verdict {
  if (tries.lockedForSec) {
    const { title, lines } = lockedVerdict(t, tries);
    return notApprovedVerdict(t, title, ...lines);
  }
  return tries.triesLeft < APPROVAL_TRIES
    ? notApprovedVerdict(t, t('approval.wrong', { count: tries.triesLeft }))
    : refusal(t('approval.confirmAgain'));
}

interface Circumstances {
  tries: Tries;
  offline: boolean;
  /** A restored server takes no approval until it has the account password. */
  needsPassword: boolean;
}

export function verdictOn(
  t: TFunction,
  state: Outcome | Doubt,
  { tries, offline, needsPassword }: Circumstances,
): Verdict {
  switch (state.kind) {
    case 'sending':
      return doubt(t, t('approval.why.sending'));
    case 'unconfirmed': {
      const { failure, cancelled } = state;
      const isSlow = failure === 'failure.timeout' || failure === 'approval.busy';
      return doubt(
        t,
        ...(offline ? [t('failure.unreachable')] : isSlow ? [t(failure)] : []),
        t(cancelled ? 'approval.why.cancelling' : 'approval.why.unconfirmed'),
      );
    }
    case 'approved':
      return state.despiteCancel
        ? { tone: 'warning', icon: 'done', title: t('approval.doneBeforeCancel'), lines: [t('approval.why.tooLate')] }
        : { tone: 'accent', icon: 'done', title: t('approval.done'), lines: [] };
    case 'recorded':
    case 'replaced':
    case 'withdrawn':
      return refusal(t(`changes.${state.kind}`), t(`approval.why.${state.kind}`));
    case 'superseded':
      return notApprovedVerdict(t, t('approval.why.superseded'));
    case 'cancelled':
      return notApprovedVerdict(t, t('approval.why.cancelled'));
    case 'wrongPassword':
    case 'locked':
      return passwordVerdict(t, tries);
    case 'failed': {
      const { failure = 'failure.unreachable' } = state;
      if (needsPassword)
        return notApprovedVerdict(
          t,
          t('restored.failure'),
          t('approval.why.restored', { action: t('restored.enterPassword') }),
        );
      if (failure === 'restored.failure') return refusal(t('approval.confirmAgain'));
      if (failure === 'approval.busy') return refusal(t('approval.confirmAgain'), t('approval.why.busy'));
      return refusal(t('approval.confirmAgain'), t(failure === 'failure.unreachable' ? 'approval.why.lost' : failure));
    }
  }
}
