const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');
const staticFiles = require('./staticFiles.json');

const API_URL = process.env.RONDA_API_URL ?? 'http://127.0.0.1:8000';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

/** Serves `staticFiles`. A page without `?apiUrl=` is redirected to one with it. */
function serveStaticFile(request, response, next) {
  const {pathname, searchParams} = new URL(request.url, 'http://preview');
  const filePath = staticFiles[pathname === '/' ? '/index.html' : pathname];
  if (!filePath) {
    next();
  } else if (filePath.endsWith('.html') && !searchParams.has('apiUrl')) {
    response.writeHead(302, {Location: `${pathname}?apiUrl=${API_URL}`}).end();
  } else {
    response
      .writeHead(200, {
        'Content-Type': CONTENT_TYPES[path.extname(pathname) || '.html'],
      })
      .end(fs.readFileSync(path.join(phoneConfig.projectRoot, filePath)));
  }
}

module.exports = mergeConfig(phoneConfig, {
  // The preview takes the server's address at run time, so one cache fits all.
  cacheVersion: 'preview',
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      serveStaticFile(request, response, () =>
        metroMiddleware(request, response, next),
      ),
    // The pages name their scripts as the static build writes them.
    rewriteRequestUrl: url =>
      url.replace(
        /\/(appEntry|panelEntry)\.js$/,
        '/dev/preview/$1.bundle?platform=web&dev=true',
      ),
  },
  transformerPath: require.resolve('./transformWorker'),
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
