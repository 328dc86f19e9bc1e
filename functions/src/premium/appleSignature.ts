import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { refused } from '../../../libs/ports/errors';

// The extensions by which Apple marks its receipt-signing certificate and the authority that issues it.
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS = '1.2.840.113635.100.6.2.1';

const isMarked = (certificate: X509Certificate, oid: string) =>
  new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

function signingKey(jws: string, rootFingerprint: string) {
  const chain = (decodeProtectedHeader(jws).x5c ?? []).map(
    der => new X509Certificate(Buffer.from(der, 'base64')),
  );
  const [leaf, intermediate, root, extra] = chain;
  const signedAt = Number(decodeJwt(jws).signedDate);
  const trusted =
    leaf &&
    intermediate &&
    root &&
    !extra &&
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    isMarked(intermediate, DEVELOPER_RELATIONS) &&
    isMarked(leaf, RECEIPT_SIGNER) &&
    chain.every(
      ({ validFrom, validTo }) =>
        Date.parse(validFrom) <= signedAt && signedAt <= Date.parse(validTo),
    );
  if (!trusted) {
    throw new Error('The certificate chain is not Apple’s');
  }
  return leaf.publicKey;
}

/** The claims of something that the App Store signed. Anything else is refused. */
export async function signedClaims(jws: string, rootFingerprint: string) {
  try {
    await compactVerify(jws, signingKey(jws, rootFingerprint), { algorithms: ['ES256'] });
    return decodeJwt(jws);
  } catch (cause) {
    throw refused('invalidReceipt', cause);
  }
}
