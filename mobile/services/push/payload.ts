import type { Alert } from '@crewsched/core';

const ALERT_TYPES: Alert['type'][] = ['schedule_change', 'flight_memo', 'flight_status', 'chat', 'notice'];

/** Android adds keys of its own to a payload, and FCM carries "no target" as an empty string. */
export function alertFromPayload(payload: unknown): Alert | null {
  const { type: sentType, targetId } = Object(payload) as Record<string, unknown>;
  const type = ALERT_TYPES.find((known) => known === sentType);
  return type ? { type, targetId: typeof targetId === 'string' && targetId ? targetId : null } : null;
}
