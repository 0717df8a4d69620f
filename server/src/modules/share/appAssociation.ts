import { PUBLIC_CACHE_CONTROL, type Route } from '../../http/route.js';
import type { Settings } from '../../settings.js';

function createFileRoute(fileName: string, content: object): Route {
  return {
    method: 'get',
    path: `/.well-known/${fileName}`,
    handler: (_request, response) => {
      response.set('Cache-Control', PUBLIC_CACHE_CONTROL).json(content);
    },
  };
}

/** Serves the files by which iOS and Android let the app open `/p/{id}`, each when configured. */
export function createAssociationRoutes(settings: Settings): Route[] {
  const { IOS_APP_ID, ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = settings;
  const routes: Route[] = [];
  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: [{ '/': '/p/*' }] }];
    routes.push(createFileRoute('apple-app-site-association', { applinks: { details } }));
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
    };
    const relation = ['delegate_permission/common.handle_all_urls'];
    routes.push(createFileRoute('assetlinks.json', [{ relation, target }]));
  }
  return routes;
}
