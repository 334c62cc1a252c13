const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewer } = require('./pdf-viewer/build');

buildPdfViewer();

const config = getDefaultConfig(__dirname);

// date-fns-tz takes one function from the index of date-fns, and would bring all the others with it.
config.resolver.resolveRequest = (context, name, platform) => {
  const isIndexForOneFunction = name === 'date-fns' && context.originModulePath.includes('tzIntlTimeZoneName');
  return context.resolveRequest(context, isIndexForOneFunction ? 'date-fns/getDefaultOptions' : name, platform);
};

module.exports = config;
