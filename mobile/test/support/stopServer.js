module.exports = async () => globalThis.testServer.disconnect();
