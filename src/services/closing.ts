/** Returns the function that stops warning. A phone does not let an app object to being closed. */
export function warnBeforeClosing(): () => void {
    return () => {};
}
