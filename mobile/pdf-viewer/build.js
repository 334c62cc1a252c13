// Builds the PDF page from pdfjs-dist. metro.config.js calls this, so every way of bundling the app gets it.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, readdirSync, renameSync, statSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const pdfjsManifest = require.resolve('pdfjs-dist/package.json');
const pdfjs = dirname(pdfjsManifest);
const pageSource = join(__dirname, 'page.ts');

const ANDROID_PAGE = join(__dirname, 'dist/pdf-viewer.html');
const WEB_FOLDER = join(__dirname, '../public/pdf-viewer');

/** Every character map, the decoders that scanned documents need, and the two fonts that no phone has a twin of. */
const resourcePaths = () => [
  ...readdirSync(join(pdfjs, 'cmaps'))
    .filter((name) => name.endsWith('.bcmap'))
    .map((name) => `cmaps/${name}`),
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const page = (scriptSource, scriptTag) => `<!doctype html>
<html lang="ja">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src ${scriptSource} 'wasm-unsafe-eval'; style-src 'unsafe-inline'; font-src data:; img-src blob: data:">
<title>PDF</title>
<style>
html { background: #464d50; }
body { margin: 0 auto; padding: 8px; max-width: 900px; }
body > div { margin-bottom: 8px; background: white; box-shadow: 0 1px 4px #0004; }
canvas { display: block; width: 100%; }
</style>
<body tabindex="0">${scriptTag}</body>
</html>`;

function write(path, text) {
  mkdirSync(dirname(path), { recursive: true });
  // Two bundlers may start at once, and neither must read half a file.
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}

function isUpToDate() {
  const newestInput = Math.max(...[__filename, pageSource, pdfjsManifest].map((path) => statSync(path).ctimeMs));
  return [ANDROID_PAGE, join(WEB_FOLDER, 'index.html')].every(
    (path) => existsSync(path) && statSync(path).ctimeMs > newestInput,
  );
}

exports.buildPdfViewer = function buildPdfViewer() {
  if (isUpToDate()) return;
  const resources = resourcePaths().map((path) => [path.split('/')[1], readFileSync(join(pdfjs, path), 'base64')]);
  const script = buildSync({
    entryPoints: [pageSource],
    bundle: true,
    minify: true,
    format: 'esm',
    write: false,
    define: { RESOURCES: JSON.stringify(Object.fromEntries(resources)) },
  }).outputFiles[0].text;

  const hash = createHash('sha256').update(script).digest('base64');
  write(ANDROID_PAGE, page(`'sha256-${hash}'`, `<script type="module">${script}</script>`));
  // The server's policy allows no inline script, so the web page loads it as a file.
  write(join(WEB_FOLDER, 'page.js'), script);
  write(join(WEB_FOLDER, 'index.html'), page("'self'", '<script type="module" src="page.js"></script>'));
};
