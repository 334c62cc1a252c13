import type { Job } from '@crewsched/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { routes, type ChangeColumn } from '@/constants/routes';
import { spokenAs } from './spokenAs';

interface Props {
  job: Job;
  /** The column of a comparison that holds the job. */
  from?: ChangeColumn;
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens Flight Detail for a job that is a flight. Either way, a screen reader hears the job as one phrase. */
export function FlightLink({ job: { flightId }, from, label, ...rest }: Props) {
  return flightId ? (
    <Touchable {...spokenAs(label)} onPress={() => router.push(routes.flight(flightId, from))} {...rest} />
  ) : (
    <View accessible role="group" aria-label={label} {...rest} />
  );
}
