/** Serves the dev entry's screens under /dev/, and prints its address beside the app's. */
export function devEntry() {
  return {
    name: 'dev-entry',
    apply: 'serve',
    configureServer(server) {
      server.middlewares.use((request, _response, next) => {
        const isScreen =
          /^\/dev(\/|$|\?)/.test(request.url) && request.headers.accept?.includes('text/html');
        if (isScreen) request.url = '/dev/index.html';
        next();
      });

      server.printUrls = () => {
        const [address] = server.resolvedUrls.local;
        server.config.logger.info(
          `  Spillo:          ${address}\n  With stand-ins:  ${address}dev/`,
        );
      };
    },
  };
}
