import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const NULL_VALUE = new Uint8Array([5, 0]);

const isAuthority = new BasicConstraintsExtension(true, undefined, true);
const isAppleIntermediate = new Extension('1.2.840.113635.100.6.2.1', false, NULL_VALUE);
const isAppleLeaf = new Extension('1.2.840.113635.100.6.11.1', false, NULL_VALUE);

async function issue(subject: string, extensions: Extension[], issuer?) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    extensions,
  });
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** A self-made chain in the shape of Apple's, and a way to sign data as the App Store does. */
export async function createCertificateChain(extras: Extension[] = []) {
  const root = await issue('CN=Root', [isAuthority]);
  const middle = await issue(
    'CN=Intermediate',
    [isAuthority, isAppleIntermediate, ...extras],
    root,
  );
  const leaf = await issue('CN=Leaf', [isAppleLeaf, ...extras], middle);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));

  function sign(payload: object): Promise<string> {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  }
  return { root: root.der, sign };
}
