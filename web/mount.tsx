import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import type { Services } from '../src/modules/services';

export async function mount(services: Services, basePath: string): Promise<void> {
  // Skia must be loaded before any module that draws. If it fails, only the graphs are lost.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl }).catch(reportError);
  const { App } = await import('../src/App');

  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root');
  createRoot(root).render(<App services={services} basePath={basePath} />);
}
