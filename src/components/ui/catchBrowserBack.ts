// A Back from an editor raises a question while the navigator is still undoing that Back.
let wasBackLast = false;
for (const type of ['popstate', 'pointerdown', 'keydown'])
  window.addEventListener(type, () => (wasBackLast = type === 'popstate'), { capture: true });

/**
 * A Back that leaves the page cannot be cancelled, so the app's first history entry gets a twin to
 * stand on. A later Back from the twin carries on past the first.
 */
function ensureEntryBehind({ index, key }: NavigationHistoryEntry): void {
  if (wasBackLast || navigation.entries()[index - 1]?.sameDocument) return;
  history.pushState(history.state, '');
  window.addEventListener('popstate', function carryOn() {
    if (navigation.currentEntry?.key !== key) return;
    window.removeEventListener('popstate', carryOn);
    history.back();
  });
}

/** Makes the browser's Back call `onBack` instead, until the function returned is called. */
export function catchBrowserBack(onBack: () => void): (() => void) | undefined {
  if (typeof navigation === 'undefined' || !navigation.currentEntry) return undefined;
  ensureEntryBehind(navigation.currentEntry);

  function onNavigate(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    onBack();
  }

  navigation.addEventListener('navigate', onNavigate);
  return () => navigation.removeEventListener('navigate', onNavigate);
}
