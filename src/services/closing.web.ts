export function warnBeforeClosing(): () => void {
    const object = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', object);
    return () => window.removeEventListener('beforeunload', object);
}
