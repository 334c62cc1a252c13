import type { Client } from './client';
import { counted, print } from './output';
import { CODE_TABLE, readCodeList } from './readers/code-list';
import { readTableFile } from './table-file';

export async function loadCodes(office: Client, file: string, { sheet }: { sheet?: string }) {
  const definitions = readCodeList(await readTableFile(file, CODE_TABLE, sheet));
  await office.put('/codes', definitions);
  print(`Loaded ${counted(definitions.length, 'code definition')}, in place of any before.`);
}
