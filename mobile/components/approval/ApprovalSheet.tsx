import { APPROVAL_TRIES, hoursAndMinutes, type ScheduleChange } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReview } from '@/components/changes/useChange';
import { Banner, Button, Field, Sheet, Text, layout } from '@/components/ui';
import { failureText } from '@/lib/apiError';
import { rangeLabel } from '@/lib/format';
import { plainSentence } from '@/lib/impactText';
import { useToday } from '@/stores/clock';
import { showToast } from '@/stores/toast';
import { NextCallLines } from './NextCallLines';
import { useApproval } from './useApproval';

export function ApprovalSheet({ change, onClose }: { change: ScheduleChange; onClose(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { summary, reader } = useReview(change);
  const { approve, busy, outcome, triesLeft, lockedForSec } = useApproval(change.id);
  const [password, setPassword] = useState('');
  const [leftEmpty, setLeftEmpty] = useState(false);

  async function confirm() {
    setLeftEmpty(!password);
    if (!password) return;
    const kind = (await approve(password))?.kind;
    if (kind === 'approved') showToast(t('approval.done'));
    if (kind === 'wrongPassword' || kind === 'locked') setPassword('');
  }

  function fieldError() {
    if (lockedForSec) return undefined;
    if (leftEmpty) return t('approval.passwordRequired');
    if (triesLeft === APPROVAL_TRIES) return undefined;
    return t(outcome?.kind === 'wrongPassword' ? 'approval.wrong' : 'approval.triesLeft', { count: triesLeft });
  }

  const trouble =
    outcome?.kind === 'failed'
      ? [failureText(t, outcome.error), t('approval.stillPending')]
      : outcome?.kind === 'unknown'
        ? [t('failure.unreachable'), t('approval.unknown')]
        : outcome?.kind === 'superseded' && [t('changes.replaced'), t('approval.stillPending')];

  return (
    <Sheet
      title={t('approval.title', { range: rangeLabel(t, change.fromDate, change.toDate, today) })}
      onClose={onClose}
    >
      <Text kind="strong">{plainSentence(t, summary.lead, reader)}</Text>
      <NextCallLines change={change} />
      <Field
        secret
        autoFocus
        label={t('approval.password')}
        // The password must be typed each time, so no password manager is invited to keep it.
        autoComplete="off"
        textContentType="none"
        importantForAutofill="no"
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={confirm}
        error={fieldError()}
      />
      {lockedForSec > 0 && (
        <View style={layout.tightStack}>
          <Banner urgent tone="danger" icon="locked" text={t('approval.locked')} />
          {/* Seconds and minutes divide as minutes and hours do. */}
          <Text kind="small">{t('approval.lockedFor', { time: hoursAndMinutes(lockedForSec) })}</Text>
        </View>
      )}
      {trouble && (
        <View style={layout.tightStack}>
          <Banner urgent tone="danger" icon="warning" text={trouble[0] ?? ''} />
          <Text kind="small">{trouble[1]}</Text>
        </View>
      )}
      <View style={[layout.wrap, layout.stack]}>
        <Button kind="secondary" label={t('common.cancel')} onPress={onClose} style={layout.grow} />
        <Button label={t('approval.confirm')} busy={busy} onPress={confirm} style={layout.grow} />
      </View>
    </Sheet>
  );
}
