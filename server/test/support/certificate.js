import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A self-signed certificate for loopback, as the settings that name its files. They go when the test ends. */
export const makeCertificate = async (context, validFor = 'IP:127.0.0.1') => {
  const folder = await mkdtemp(join(tmpdir(), 'ambervial-'));
  context.after(() => rm(folder, { recursive: true }));
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
    -subj /CN=ambervial.test -addext subjectAltName=${validFor} -keyout key.pem -out cert.pem`;
  execFileSync('openssl', request.split(/\s+/), { cwd: folder, stdio: 'pipe' });
  return { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
};
