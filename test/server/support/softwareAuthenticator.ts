import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { TEST_ORIGIN } from './testServer';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const AAGUID = Buffer.alloc(16);

const computeSha256 = (data) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeUnsignedInteger(value, byteLength) {
  const bytes = Buffer.alloc(byteLength);
  bytes.writeUIntBE(value, 0, byteLength);
  return bytes;
}

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2], // kty: EC2
      [3, -7], // alg: ES256
      [-1, 1], // crv: P-256
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** A WebAuthn authenticator with one ES256 credential. Tests may change its public fields. */
export function createSoftwareAuthenticator(credentialIdLength = 32) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(credentialIdLength);
  const id = encodeBase64Url(credentialId);

  function encodeClientData(type, challenge) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: authenticator.origin }));
  }

  function encodeAuthenticatorData(rpId, extraFlags = 0) {
    const verificationFlag = authenticator.isUserVerified ? FLAGS.userVerified : 0;
    authenticator.counter += 1;
    return Buffer.concat([
      computeSha256(rpId),
      encodeUnsignedInteger(FLAGS.userPresent | verificationFlag | extraFlags, 1),
      encodeUnsignedInteger(authenticator.counter, 4),
    ]);
  }

  function buildCredential(responseFields) {
    const entries = Object.entries(responseFields).map(([name, bytes]) => [
      name,
      encodeBase64Url(bytes),
    ]);
    return {
      id,
      rawId: id,
      type: 'public-key',
      clientExtensionResults: {},
      response: Object.fromEntries(entries),
    };
  }

  const authenticator = {
    id,
    origin: TEST_ORIGIN,
    isUserVerified: true,
    counter: 0,

    createCredential({ rp, challenge }) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(rp.id, FLAGS.hasCredentialData),
        AAGUID,
        encodeUnsignedInteger(credentialId.length, 2),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return buildCredential({
        clientDataJSON: encodeClientData('webauthn.create', challenge),
        attestationObject: isoCBOR.encode(attestation),
      });
    },

    createAssertion({ rpId, challenge }) {
      const clientDataJSON = encodeClientData('webauthn.get', challenge);
      const authenticatorData = encodeAuthenticatorData(rpId);
      const signedData = Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]);
      return buildCredential({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, privateKey),
      });
    },
  };
  return authenticator;
}

export async function createRegistration(device, authenticator = createSoftwareAuthenticator()) {
  const { challengeId, options } = (await device.sendRequest('POST', '/v1/passkeys/options')).body;
  return { challengeId, credential: authenticator.createCredential(options) };
}

export async function registerPasskey(device, authenticator?) {
  return device.sendRequest(
    'POST',
    '/v1/passkeys',
    await createRegistration(device, authenticator),
  );
}
