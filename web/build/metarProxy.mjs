import { readFile } from 'node:fs/promises';
import path from 'node:path';

const PATH = '/metar';

const proxy = {
  [`${PATH}/api/data/metar`]: {
    target: 'https://aviationweather.gov',
    changeOrigin: true,
    rewrite: (url) => url.slice(PATH.length),
    configure: (server) => server.on('proxyReq', (request) => request.removeHeader('cookie')),
  },
};

function withAddress(html, address) {
  return address
    ? html.replace('</head>', `<meta name="metar-proxy" content="${address}" /></head>`)
    : html;
}

/**
 * Tells the page where it can reach the station service. The dev and preview servers are their
 * own proxy. A build has one only if METAR_PROXY_URL names it, and otherwise leaves stations out.
 */
export function metarProxy() {
  return {
    name: 'metar-proxy',
    config: () => ({ server: { proxy }, preview: { proxy } }),
    transformIndexHtml: (html, { server }) =>
      withAddress(html, server ? PATH : process.env.METAR_PROXY_URL),
    configurePreviewServer({ config, middlewares }) {
      const page = path.resolve(config.root, config.build.outDir, 'index.html');
      middlewares.use((request, response, next) => {
        const [pathname] = request.url.split('?');
        const isPage = !pathname.startsWith(PATH) && ['', '.html'].includes(path.extname(pathname));
        if (!isPage) return next();
        readFile(page, 'utf8').then(
          (html) => response.setHeader('Content-Type', 'text/html').end(withAddress(html, PATH)),
          next,
        );
      });
    },
  };
}
