import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The value as it was when this screen was last in front, so that a covered one is not redrawn. */
export function useHeldWhileCovered<T>(value: T): T {
    const focused = useIsFocused();
    const [held, setHeld] = useState(value);
    if (focused && held !== value) setHeld(value);
    return held;
}
