// Where the flight on screen differs from the approved roster, a pending change or its own record.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useIsUnconfirmed } from '@/hooks/useIsUnconfirmed';
import { useZoneMode } from '@/stores/preferences';
import { endsLabel, endsOfJob, haveSameEnds, type Ends } from './ends';
import type { Leg, ShownLeg } from './findLeg';
import { FlightNote } from './FlightNote';

/** Another version's times, unless they are those on screen. */
function OtherTimes({ whose, other, shown }: { whose: 'approvedTimes' | 'proposedTimes'; other: Leg; shown: Leg }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const ends = endsOfJob(other.job);
  const onScreen = endsOfJob(shown.job);
  if (haveSameEnds(ends, onScreen)) return null;
  return (
    <>
      <Text kind="small">{t(`flight.${whose}`)}</Text>
      <Text kind="strong">{endsLabel(t, ends, mode, onScreen)}</Text>
    </>
  );
}

export function RosterNote({ leg, isMonthKnown }: { leg: ShownLeg | undefined; isMonthKnown: boolean }) {
  const { t } = useTranslation();
  const isUnconfirmed = useIsUnconfirmed(leg?.pending?.change);
  if (!leg) {
    return isMonthKnown && <FlightNote testID="roster-note" tone="info" icon="info" title={t('flight.notOnRoster')} />;
  }

  const { version, approved, pending } = leg;
  const onRoster = approved ? (
    <OtherTimes whose="approvedTimes" other={approved} shown={leg} />
  ) : (
    isMonthKnown && <Text>{t('flight.notOnRoster')}</Text>
  );

  if (version === 'former') {
    const currentId = (approved ?? pending?.proposed)?.job.flightId;
    const openCurrent = currentId ? () => router.push(routes.flight(currentId)) : undefined;
    return (
      <FlightNote testID="roster-note" tone="info" icon="info" title={t('flight.former')} onPress={openCurrent}>
        {onRoster}
        {pending?.proposed && <OtherTimes whose="proposedTimes" other={pending.proposed} shown={leg} />}
      </FlightNote>
    );
  }

  if (!pending) return null;
  const standing = version === 'proposed' ? 'flight.waiting' : 'pending.marker';
  return (
    <FlightNote
      testID="roster-note"
      tone="warning"
      icon="change"
      title={t(isUnconfirmed ? 'approval.unconfirmed' : standing)}
      onPress={() => router.push(routes.change(pending.change.id))}
    >
      {version === 'proposed' ? (
        onRoster
      ) : pending.proposed ? (
        <OtherTimes whose="proposedTimes" other={pending.proposed} shown={leg} />
      ) : (
        <Text>{t('flight.wouldGo')}</Text>
      )}
    </FlightNote>
  );
}

/** Times that the roster or a pending change accounts for need no second mention. */
export function RecordNote({ leg, recorded }: { leg: ShownLeg; recorded: Ends }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const isAccountedFor = [leg, leg.approved, leg.pending?.proposed].some(
    (version) => version && haveSameEnds(endsOfJob(version.job), recorded),
  );
  if (isAccountedFor || leg.version === 'former') return null;
  return (
    <FlightNote testID="record-note" tone="warning" icon="warning" title={t('flight.recordDiffers')}>
      <Text kind="strong">{endsLabel(t, recorded, mode, endsOfJob(leg.job))}</Text>
      <Text kind="small">{t('flight.askWhich')}</Text>
    </FlightNote>
  );
}
