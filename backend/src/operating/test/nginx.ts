import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort, startProgram } from '../../test/process';
import { folderForSuite, serviceForSuite } from './services';

const DEPLOYED = join(import.meta.dirname, '../../../../deploy/nginx/nginx.conf');

/** The deployed configuration, on loopback ports. Its TLS server also answers plainly, at `url`. */
export async function nginxForSuite(instancePorts: number[]) {
  const folder = folderForSuite();
  const [plain, secure, redirecting] = [await freePort(), await freePort(), await freePort()];
  const at = (port: number) => `127.0.0.1:${port}`;
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  const instances = instancePorts.map((port) => `server ${at(port)} max_fails=0;`);
  writeFileSync(
    join(folder, 'instances.conf'),
    `upstream respite { ${instances.join(' ')} }
    ${scratch.map((name) => `${name}_temp_path ${name};`).join(' ')}`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    readFileSync(DEPLOYED, 'utf8')
      .replace('listen 80;', `listen ${at(redirecting)};`)
      .replace('listen 443 ssl;', `listen ${at(secure)} ssl; listen ${at(plain)};`)
      .replace('/dev/stdout', 'access.log'),
  );
  mkdirSync(join(folder, 'tls'));
  execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-nodes', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
      ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=IP:127.0.0.1'],
      ...['-out', 'tls/fullchain.pem', '-keyout', 'tls/privkey.pem'],
    ],
    { cwd: folder, stdio: 'ignore' },
  );

  const options = ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr', '-g', 'daemon off; pid pid;'];
  const { program } = await serviceForSuite(
    () => startProgram('nginx', options, { env: { PATH: `${process.env.PATH}:/usr/sbin` } }),
    () => fetch(`http://${at(redirecting)}`, { redirect: 'manual' }),
    'SIGTERM',
  );
  return {
    url: `http://${at(plain)}`,
    secureUrl: `https://${at(secure)}`,
    redirectingUrl: `http://${at(redirecting)}`,
    certificate: readFileSync(join(folder, 'tls/fullchain.pem')),
    logs: () => program().output() + readFileSync(join(folder, 'access.log'), 'utf8'),
  };
}
