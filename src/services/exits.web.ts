/** Closing the tab gets the browser's own question, and its back button goes to `onBack`. */
export function guardOtherExits(onBack: () => void): () => void {
    const guard = new AbortController();
    const { signal } = guard;

    function holdBackButton(event: NavigateEvent): void {
        if (event.navigationType !== 'traverse' || !event.cancelable) return;
        event.preventDefault();
        onBack();
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', holdBackButton, { signal });
    return () => guard.abort();
}
