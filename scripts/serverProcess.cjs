// CommonJS, so that the scripts and the tests can both load it on Node 20.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Runs Node with `args` on a free port, and resolves once the server has printed its address. */
function startServerProcess(args, { cwd, env } = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env, PORT: '0' } });
  const ended = once(child, 'close');
  let output = '';
  const stop = async () => {
    child.kill();
    await ended;
  };
  return new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const [, url] = /running at (http:\/\/[\d.:]+)\s/.exec(output) ?? [];
      if (url) resolve({ url, stop });
    });
    ended.then(() => reject(new Error(`The server ended before it was ready.\n${output}`)), reject);
  });
}

module.exports = { startServerProcess };
