const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { buildPdfViewer } = require('./pdf-viewer/build');

buildPdfViewer();

const config = getDefaultConfig(__dirname);

/** Lighter ways into three libraries, since Metro keeps all that a module imports, used or not. */
function lighterName(name, importer) {
  // date-fns-tz takes one function from the index of date-fns.
  if (name === 'date-fns' && importer.includes('tzIntlTimeZoneName')) return 'date-fns/getDefaultOptions';
  // Its resolvers require the CommonJS build, so an import would bring a second copy.
  if (name === 'react-hook-form') return require.resolve(name);
  // The index adds filters and an XML parser.
  if (name === 'react-native-svg' && importer.startsWith(__dirname)) return join(__dirname, 'components/icons/svg.js');
  return name;
}
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, lighterName(name, context.originModulePath), platform);

// A library's module runs when it is first used, not at launch. The app's own run as they are imported, since some of
// them register what to clear at sign-out.
const ownFiles = ['app', 'components', 'hooks', 'services', 'stores'].flatMap((folder) =>
  readdirSync(join(__dirname, folder), { recursive: true }).map((path) => [join(__dirname, folder, path), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: Object.fromEntries(ownFiles) } },
});

module.exports = config;
