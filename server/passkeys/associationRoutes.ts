// iOS and Android read these files before they let the app use the domain's passkeys.
import type { RoutePlugin } from '@/server/context';

export const associationRoutes: RoutePlugin = async (app, { relyingParty }) => {
  const { iosAppIds, android } = relyingParty;

  app.get('/.well-known/apple-app-site-association', async () => {
    return { webcredentials: { apps: iosAppIds } };
  });

  app.get('/.well-known/assetlinks.json', async () => {
    if (!android) return [];
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ];
  });
};
