const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewer } = require('./pdf-viewer/build');

buildPdfViewer();

module.exports = getDefaultConfig(__dirname);
