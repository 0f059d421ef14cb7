const { fork } = require('node:child_process');
const { join } = require('node:path');

/** Starts the real server for the whole run, and tells the tests where it is. */
module.exports = async () => {
  const root = join(__dirname, '../../..');
  const server = fork(join(root, 'backend/src/test/for-phone-tests.ts'), {
    cwd: root,
    execArgv: ['--import', 'tsx'],
  });
  const exited = new Promise((resolve) => server.once('exit', resolve));
  const settings = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    exited.then(() => reject(new Error('The test server did not start.')));
  });
  Object.assign(process.env, settings);
  globalThis.stopTestServer = () => {
    if (server.connected) server.disconnect();
    return exited;
  };
};
