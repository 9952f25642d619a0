import { parseReportIds } from '@daymark/common/links';
import { createNotFoundError } from '../../core/errors.js';
import { PAGE_HEADERS, renderInvalidLinkPage, renderReportLinkPage } from '../pages/reportLinkPage.js';

// Browsers and operating systems request these routes, so the OpenAPI document omits them.
const createRouteOptions = () => ({ config: { authentication: 'none' }, schema: { hide: true } });

export function registerLinkRoutes(api, { config }) {
  // The wildcard also matches a trailing slash. The page is the same whether or not the report exists.
  api.get('/report/*', createRouteOptions(), async (request, reply) => {
    const link = parseReportIds({ reportId: request.params['*'].replace(/\/$/, ''), workspaceId: request.query.ws });
    reply.headers(PAGE_HEADERS).code(link.type === 'report' ? 200 : 404);
    return link.type === 'report' ? renderReportLinkPage(link) : renderInvalidLinkPage();
  });

  api.get('/.well-known/apple-app-site-association', createRouteOptions(), async () => {
    if (!config.iosApp) throw createNotFoundError('IOS_APP_ID is not configured');
    const components = config.iosApp.linkPaths.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs: [config.iosApp.id], components }] } };
  });

  api.get('/.well-known/assetlinks.json', createRouteOptions(), async () => {
    if (!config.androidApp) throw createNotFoundError('ANDROID_PACKAGE is not configured');
    const target = {
      namespace: 'android_app',
      package_name: config.androidApp.packageName,
      sha256_cert_fingerprints: config.androidApp.fingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
