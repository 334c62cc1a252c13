import { hoursAndMinutes, type Flight } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionTitle, Tag, Text, layout } from '@/components/ui';
import { LimitBar } from './LimitBar';
import { RelatedLink } from './RelatedLink';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={layout.stack}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Card>
  );
}

function Person({ name, role }: { name: string; role: string }) {
  return (
    <View accessible style={[layout.wrap, layout.spread]}>
      <Text kind="strong">{name}</Text>
      <Text kind="small" tone="muted">
        {role}
      </Text>
    </View>
  );
}

export function FlightRecord({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const { memo, crew, jumpSeat, links } = flight;
  return (
    <>
      {memo ? (
        <Section title={t('duty.memo')}>
          <Text selectable>{memo}</Text>
        </Section>
      ) : null}
      <Section title={t('flight.limits')}>
        <LimitBar name="dutyTime" planned={flight.plannedFdpMin} maximum={flight.maxFdpMin} show={hoursAndMinutes} />
        <LimitBar name="landings" planned={flight.plannedLandings} maximum={flight.maxLandings} show={String} />
      </Section>
      <Section title={t('flight.crew')}>
        {crew.length === 0 && <Text tone="muted">{t('flight.noCrew')}</Text>}
        {crew.map(({ name, position, qualifications }, index) => (
          <View key={index} style={layout.tightStack}>
            <Person name={name} role={position} />
            <View style={[layout.wrap, layout.tightStack]}>
              {qualifications.map((qualification, place) => (
                <Tag key={place} label={qualification} />
              ))}
            </View>
          </View>
        ))}
      </Section>
      <Section title={t('flight.jumpSeat')}>
        {jumpSeat.length === 0 && <Text tone="muted">{t('flight.noRiders')}</Text>}
        {jumpSeat.map(({ name, affiliation }, index) => (
          <Person key={index} name={name} role={affiliation} />
        ))}
      </Section>
      {links.length > 0 && (
        <Section title={t('flight.links')}>
          {links.map((link, index) => (
            <RelatedLink key={index} {...link} />
          ))}
        </Section>
      )}
    </>
  );
}
