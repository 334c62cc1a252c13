import { normalizeIdentifier, type CrewRecord } from '@crewsched/core';

/** Finds a person as the server does, whatever the letter case or character width. */
export function accountFinder(crew: CrewRecord[]) {
  const byId = new Map(crew.map((person) => [normalizeIdentifier(person.id), person]));
  return (typed: string) => byId.get(normalizeIdentifier(typed));
}
