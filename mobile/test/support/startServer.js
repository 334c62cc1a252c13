const { fork } = require('node:child_process');
const { join } = require('node:path');

module.exports = async function startServer() {
  const server = fork(join(__dirname, 'server.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
};
