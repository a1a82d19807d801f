/**
 * Guards the ways out of a screen that the router cannot stop, and returns the function that lifts
 * the guard. On a phone the router sees them all.
 */
export function guardOtherExits(_onBack: () => void): () => void {
    return () => {};
}
