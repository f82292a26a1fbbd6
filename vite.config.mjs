import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { devEntry } from './web/build/devEntry.mjs';
import { fonts } from './web/build/fonts.mjs';
import { loadFailure } from './web/build/loadFailure.mjs';
import { metarProxy } from './web/build/metarProxy.mjs';
import { reactNativeWeb } from './web/build/reactNativeWeb.mjs';

const LOOPBACK = { host: '127.0.0.1' };

const icon = (name, size, purpose = 'any') => ({
  src: `${name}-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

// A new version waits until every tab has closed, so an update never reloads a half-filled form.
const installable = VitePWA({
  manifest: {
    name: 'Spillo',
    short_name: 'Spillo',
    background_color: '#1B1D21',
    theme_color: '#1B1D21',
    icons: [icon('icon', 192), icon('icon', 512), icon('icon-maskable', 512, 'maskable')],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,woff2,png,svg}'],
    maximumFileSizeToCacheInBytes: 12_000_000,
  },
});

export default defineConfig({
  plugins: [reactNativeWeb(), fonts(), loadFailure(), metarProxy(), devEntry(), installable],
  // Skia asks for Reanimated only to animate, which the worker never does.
  worker: { format: 'es', rolldownOptions: { external: [/^react-native-reanimated/] } },
  publicDir: 'web/public',
  server: LOOPBACK,
  preview: LOOPBACK,
  optimizeDeps: { entries: ['index.html', 'dev/index.html', 'src/**/*.worker.ts'] },
  build: { chunkSizeWarningLimit: 2500 },
});
