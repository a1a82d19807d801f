import type { KeyboardEvent, UIEvent } from 'react';

/** A browser counts the clicks of a run by itself. */
export function isSecondTap({ nativeEvent }: UIEvent): boolean {
    return nativeEvent?.detail === 2;
}

export function pressedBySpace(onPress: () => void): object {
    function onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
    }
    return { onKeyDown };
}
