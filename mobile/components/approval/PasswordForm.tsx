import { APPROVAL_TRIES, type ScheduleChange } from '@crewsched/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Field, layout } from '@/components/ui';
import { usePasswordField } from '@/hooks/usePasswordField';
import { useSession } from '@/hooks/useSession';
import { approveChange, cancelApproval } from '@/services/approval';
import { useVerdict } from './useVerdict';
import { VerdictCard } from './VerdictCard';
import { lockedVerdict, notApprovedVerdict } from './verdicts';

interface Props {
  change: ScheduleChange;
  /** Bad news takes its place, since under it the news could be out of view. */
  summary: ReactNode;
  onClose(): void;
}

export function PasswordForm({ change, summary, onClose }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { state, tries, verdict } = useVerdict(change);
  const outcome = useStore(session.lockout, ({ outcomes }) => outcomes[change.id]);
  const { fieldProps, submit, resetField } = usePasswordField(
    (password) => void approveChange(session, change.id, password),
  );

  useEffect(() => {
    if (outcome?.kind === 'wrongPassword' || outcome?.kind === 'locked') resetField('password');
  }, [outcome, resetField]);

  function cancel() {
    cancelApproval(session, change.id);
    onClose();
  }

  const busy = state?.kind === 'sending';

  function fieldError() {
    // Said while a try is on its way, the tries left would sound like its answer.
    if (busy || tries.lockedForSec) return undefined;
    if (fieldProps.error) return fieldProps.error;
    if (tries.triesLeft === APPROVAL_TRIES) return undefined;
    return t(outcome?.kind === 'wrongPassword' ? 'approval.wrong' : 'approval.triesLeft', { count: tries.triesLeft });
  }

  const lineTrouble = state?.kind === 'failed' || state?.kind === 'unconfirmed' ? verdict : undefined;
  const setback = tries.lockedForSec ? lockedVerdict(t, tries) : lineTrouble;
  const news = setback ?? (state?.kind === 'wrongPassword' && notApprovedVerdict(t));
  // The keyboard could hide the news, and only a wrong password needs more typing.
  const setbackTitle = setback?.title;
  useEffect(() => {
    if (setbackTitle && Keyboard.isVisible()) Keyboard.dismiss();
  }, [setbackTitle]);

  return (
    <>
      {news ? <VerdictCard key={fieldProps.submitCount} verdict={news} /> : summary}
      <Field
        {...fieldProps}
        label={t('approval.password')}
        // The password must be typed each time, so no password manager is invited to keep it.
        autoComplete="off"
        textContentType="none"
        importantForAutofill="no"
        returnKeyType="done"
        error={fieldError()}
      />
      <View style={[layout.wrap, layout.stack]}>
        <Button kind="secondary" label={t('common.cancel')} onPress={cancel} style={layout.grow} />
        <Button label={t('approval.confirm')} busy={busy} onPress={submit} style={layout.grow} />
      </View>
    </>
  );
}
