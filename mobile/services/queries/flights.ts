import type { Flight } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { NOT_KEPT } from '../session/cache';
import type { Session } from '../session/session';
import { LOOKUPS_KEY } from './roster';

export const flightQuery = ({ api }: Session, id: string) =>
  queryOptions({
    queryKey: [...LOOKUPS_KEY, 'flight', id],
    queryFn: () => api.request<Flight>(`/flights/${encodeURIComponent(id)}`),
    ...NOT_KEPT,
  });
