import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

/** Signs identity tokens as Apple and Google do. All issuers use one key id, as a forger would. */
export async function createTokenIssuer() {
  const header = { alg: 'RS256', kid: 'first' };
  const { publicKey, privateKey } = await generateKeyPair(header.alg);

  return {
    keySet: { keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] },
    sign: (claims: JWTPayload) => new SignJWT(claims).setProtectedHeader(header).sign(privateKey),
  };
}
