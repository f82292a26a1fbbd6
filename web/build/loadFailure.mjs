/* global document, location, window */
import { readdirSync, readFileSync } from 'node:fs';

const LOCALES = 'src/modules/i18n/locales';

function textsIn(language) {
  const area = (name) => JSON.parse(readFileSync(`${LOCALES}/${language}/${name}.json`, 'utf8'));
  return { ...area('graph').loadFailure, retry: area('common').common.retry };
}

/** Runs in the page, where it must need no other file. */
function watchForFailure(texts) {
  function lastLanguage() {
    try {
      return localStorage.getItem('spillo-language');
    } catch {
      return null;
    }
  }

  function showFailure({ target }) {
    const root = document.getElementById('root');
    const isScript = target === window || target.tagName === 'SCRIPT';
    if (!isScript || !root || root.hasChildNodes()) return;

    const wanted = [lastLanguage(), ...navigator.languages.map((tag) => tag.split('-')[0]), 'en'];
    const lang = wanted.find((language) => language in texts);
    const { title, message, retry } = texts[lang];
    const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
    const notice = element('div', { className: 'load-failure', role: 'alert', lang });
    notice.append(
      element('h1', { textContent: title }),
      element('p', { textContent: message }),
      element('button', { textContent: retry, onclick: () => location.reload() }),
    );
    root.append(notice);
  }

  // A failed download does not bubble, so it is caught on its way down.
  window.addEventListener('error', showFailure, true);
}

/** Gives the page a message and a Retry of its own, for when the app's script fails to load. */
export function loadFailure() {
  return {
    name: 'load-failure',
    transformIndexHtml() {
      const texts = Object.fromEntries(readdirSync(LOCALES).map((name) => [name, textsIn(name)]));
      const children = `(${watchForFailure})(${JSON.stringify(texts)})`;
      return [{ tag: 'script', children, injectTo: 'head' }];
    },
  };
}
