import { csvRow, type CrewRecord, type IssuedActivationCode, type PlaceInput } from '@crewsched/core';
import { placeFinder } from '../../platform/places/directory';
import { ServerRefusal, crewPath, type Client } from './client';
import { counted, countedPeople, forEachWithProgress, print, remark } from './output';
import { accountFinder } from './readers/accounts';
import { CREW_TABLE, readCrewList } from './readers/crew-list';
import { Refusal, quote } from './readers/problems';
import { readTableFile } from './table-file';

export async function loadCrew(office: Client, file: string, { sheet, dryRun }: { sheet?: string; dryRun?: boolean }) {
  const table = await readTableFile(file, CREW_TABLE, sheet);
  const entries = readCrewList(table, placeFinder(await office.get<PlaceInput[]>('/places')));
  await forEachWithProgress('Loaded', entries, async ({ line, accountId, input }) => {
    if (dryRun) {
      const { employeeNo, displayName, baseAirport, baseFrom, role, password, crewPassword, active } = input;
      const base = baseFrom ? `${baseAirport} from ${baseFrom}` : baseAirport;
      const settings = [
        role,
        password && 'password',
        crewPassword && 'crew password',
        active !== undefined && (active ? 'active' : 'deactivated'),
      ];
      return [[accountId, employeeNo, displayName, base, ...settings.filter(Boolean)].join(' | ')];
    }
    await office.put(crewPath(accountId), input).catch((error: Error) => {
      const where = error instanceof ServerRefusal ? `line ${line}: ` : '';
      throw new Refusal(`${where}${error.message}\nIt is safe to run the same command again.`, { cause: error });
    });
    return [];
  });
  const people = countedPeople(entries.length);
  print(dryRun ? `Dry run, so nothing was stored. It would load ${people}.` : `Loaded ${people}.`);
}

/** Every account is looked up first, so that one typo does not leave the job half done. */
function findAll(crew: CrewRecord[], accountIds: string[]): CrewRecord[] {
  const find = accountFinder(crew);
  const people = accountIds.map((accountId) => {
    const person = find(accountId);
    if (!person) throw new Refusal(`There is no account ${quote(accountId)}. Nothing was done.`);
    return person;
  });
  return [...new Set(people)];
}

function refuseDeactivated(people: CrewRecord[]) {
  const deactivated = people.find(({ active }) => !active);
  if (deactivated) throw new Refusal(`${deactivated.id} is deactivated. Nothing was done.`);
}

async function printNewCodes(office: Client, people: CrewRecord[]) {
  print(csvRow(['account', 'name', 'code', 'expires']));
  await forEachWithProgress('Issued', people, async ({ id, displayName }) => {
    const { code, expiresAt } = await office.post<IssuedActivationCode>(`${crewPath(id)}/activation-codes`);
    return [csvRow([id, displayName, code, expiresAt])];
  });
}

export async function issueActivationCodes(
  office: Client,
  accountIds: string[],
  { notActivated }: { notActivated?: boolean },
) {
  if (accountIds.length > 0 === Boolean(notActivated)) throw new Refusal('Give either account IDs or --not-activated.');
  const crew = await office.get<CrewRecord[]>('/crew');
  const people = notActivated
    ? crew.filter(({ active, activatedAt }) => active && !activatedAt)
    : findAll(crew, accountIds);
  refuseDeactivated(people);
  await printNewCodes(office, people);
  remark(
    `Issued ${counted(people.length, 'code')}. Older codes of these people no longer work. The server cannot show a code again.`,
  );
}

export async function reset(office: Client, accountId: string) {
  const people = findAll(await office.get<CrewRecord[]>('/crew'), [accountId]);
  refuseDeactivated(people);
  for (const { id, displayName } of people) {
    await office.post(`${crewPath(id)}/sign-out`);
    remark(`${id} ${displayName} is signed out on every phone.`);
  }
  await printNewCodes(office, people);
  remark('They sign in with this code and their password. Older codes no longer work.');
}

export async function deactivate(office: Client, accountIds: string[]) {
  const people = findAll(await office.get<CrewRecord[]>('/crew'), accountIds);
  await forEachWithProgress('Deactivated', people, async ({ id, employeeNo, displayName, baseAirport }) => {
    await office.put(crewPath(id), { employeeNo, displayName, baseAirport, active: false });
    return [`${id} ${displayName} is deactivated, and signed out on every phone.`];
  });
}
