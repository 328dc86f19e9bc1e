import { webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '../../libs/domain/localDate';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export async function certificate(subject, { issuer, ca = false, oid, daysLeft = 400 } = {}) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const made = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date(Date.now() - 400 * DAY_MS),
      notAfter: new Date(Date.now() + daysLeft * DAY_MS),
      publicKey: keys.publicKey,
      signingKey: (issuer ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(ca),
        ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  const x5c = [made.toString('base64'), ...(issuer?.x5c ?? [])];
  return {
    subject,
    x5c,
    privateKey: keys.privateKey,
    fingerprint: new X509Certificate(made.toString()).fingerprint256,
  };
}

/** A signer shaped like the App Store's under `root`, with any part of its chain changed. */
export async function receiptSigner(root, { intermediate, leaf } = {}) {
  const issuer = await certificate('CN=Test Relations', {
    issuer: root,
    ca: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...intermediate,
  });
  return certificate('CN=Test Receipts', { issuer, oid: '1.2.840.113635.100.6.11.1', ...leaf });
}

export const signed = ({ x5c, privateKey }, claims) =>
  new SignJWT({ signedDate: Date.now(), ...claims })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(privateKey);
