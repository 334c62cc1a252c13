import type { CodeDefinition, CrewUser, DutyDay, Flight, Holiday, Place, ScheduleChange } from '@crewsched/core';
import { create } from 'zustand';
import type { FailureKind } from '@/lib/apiError';
import type { LastSeen } from '@/lib/unseenUpdates';

export interface Tagged<Data> {
  etag: string | null;
  data: Data;
}

export interface Documents {
  me?: Tagged<CrewUser>;
  codes?: Tagged<CodeDefinition[]>;
  places?: Tagged<Place[]>;
  holidays?: Tagged<Holiday[]>;
  /** `from` is the first date of the fortnight that they cover. */
  flights?: Tagged<Flight[]> & { from: string };
  changes?: Tagged<ScheduleChange[]>;
  lastSeen?: LastSeen;
  updatedAt?: number;
}

export type Months = Record<string, Tagged<DutyDay[]> | undefined>;

export interface RosterState extends Documents {
  months: Months;
  /** Months whose download failed, as against those still on their way. */
  failedMonths: string[];
}

/** One store, so that the days and the pending changes on screen always come from the same moment. */
export const useRoster = create<RosterState>(() => ({ months: {}, failedMonths: [] }));

interface SyncState {
  refreshing: boolean;
  failure: FailureKind | null;
  saveFailed: boolean;
}

export const useSync = create<SyncState>(() => ({ refreshing: false, failure: null, saveFailed: false }));
