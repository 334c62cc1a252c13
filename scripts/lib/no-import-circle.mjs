// An ESLint rule. `import/no-cycle` passes over imports of types, which tie two files together just as well.
import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import ts from 'typescript';

const scanned = new Map();

function relativeImportsIn(file, text) {
  return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    const path = resolve(dirname(file), fileName);
    const target = fileName.startsWith('.') && [`${path}.ts`, resolve(path, 'index.ts')].find(existsSync);
    return target ? { target, position: pos } : [];
  });
}

function importsOf(file) {
  const { mtimeMs } = statSync(file);
  if (scanned.get(file)?.mtimeMs !== mtimeMs) {
    scanned.set(file, { mtimeMs, imports: relativeImportsIn(file, readFileSync(file, 'utf8')) });
  }
  return scanned.get(file).imports;
}

function shortestChain(from, to) {
  // A Map's loop also visits what is added during it.
  const chains = new Map([[from, [from]]]);
  for (const [file, chain] of chains) {
    if (file === to) return chain;
    for (const { target } of importsOf(file)) if (!chains.has(target)) chains.set(target, [...chain, target]);
  }
  return undefined;
}

export const noImportCircle = {
  meta: { type: 'problem', messages: { circle: 'This import leads back here: {{chain}}' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context;
      for (const { target, position } of relativeImportsIn(filename, sourceCode.text)) {
        const chain = shortestChain(target, filename)
          ?.map((file) => relative(dirname(filename), file))
          .join(' → ');
        if (chain) context.report({ loc: sourceCode.getLocFromIndex(position), messageId: 'circle', data: { chain } });
      }
    },
  }),
};
