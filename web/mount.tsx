import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Services } from '../src/modules/services';

/** Leaves the app's language where the page can read it on a day when the app does not load. */
function rememberLanguage(): void {
  const page = document.documentElement;
  new MutationObserver(() => {
    try {
      localStorage.setItem('spillo-language', page.lang);
    } catch {
      // The device's language will do.
    }
  }).observe(page, { attributeFilter: ['lang'] });
}

export function mount(services: Services, basePath: string): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root');
  rememberLanguage();
  createRoot(root).render(<App services={services} basePath={basePath} />);
}
