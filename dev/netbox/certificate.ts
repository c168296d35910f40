import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { generate } from 'selfsigned';

const FOLDER = resolve('.local/certificate');

/** iOS refuses a server certificate that is valid for more than 825 days. */
const VALID_MS = 800 * 24 * 60 * 60 * 1000;

export interface Certificate {
  ca: string;
  cert: string;
  key: string;
}

/** A certificate for loopback, and a CA whose key is thrown away, so that it can sign no other. */
export async function makeCertificate(): Promise<Certificate> {
  const common = {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - 60_000),
    notAfterDate: new Date(Date.now() + VALID_MS),
  } as const;
  const ca = await generate([{ name: 'commonName', value: 'Rackpocket stand-in CA' }], {
    ...common,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const server = await generate([{ name: 'commonName', value: 'localhost' }], {
    ...common,
    ca: { key: ca.private, cert: ca.cert },
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          { type: 7, ip: '127.0.0.1' },
          // The Android emulator's name for the computer that it runs on.
          { type: 7, ip: '10.0.2.2' },
        ],
      },
    ],
  });
  return { ca: ca.cert, cert: server.cert, key: server.private };
}

/** This checkout's certificate, made on first use. */
export async function localCertificate(): Promise<Certificate> {
  if (!existsSync(FOLDER)) {
    const certificate = await makeCertificate();
    mkdirSync(dirname(FOLDER), { recursive: true });
    const draft = mkdtempSync(`${FOLDER}-`);
    writeFileSync(join(draft, 'ca.crt'), certificate.ca);
    writeFileSync(join(draft, 'server.json'), JSON.stringify(certificate), { mode: 0o600 });
    try {
      renameSync(draft, FOLDER);
    } catch {
      // Another test worker was first.
      rmSync(draft, { recursive: true });
    }
  }
  return JSON.parse(readFileSync(join(FOLDER, 'server.json'), 'utf8'));
}
