export type RelyingParty = {
  /** The domain that passkeys are bound to. */
  id: string;
  /** Includes `https://<id>`, which is the origin that iOS reports. */
  webOrigins: string[];
  /** `<team id>.<bundle identifier>`. */
  iosAppIds: string[];
  android: { packageName: string; certificateFingerprints: string[] } | null;
};

/** Android reports the SHA-256 of the app's signing certificate as its origin. */
function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

/** The checks that registration and authentication have in common. */
export function getVerificationOptions({ id, webOrigins, android }: RelyingParty) {
  const androidOrigins = android?.certificateFingerprints.map(getAndroidOrigin) ?? [];
  return {
    expectedRPID: id,
    expectedOrigin: [...webOrigins, ...androidOrigins],
    requireUserVerification: true,
  };
}
