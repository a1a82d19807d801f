import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT_POINTS = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** The second half of a double tap, even when another button has moved under the finger. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
    const { timestamp, pageX, pageY } = nativeEvent;
    const soon = timestamp - last.timestamp < DOUBLE_TAP_MS;
    if (soon && Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT_POINTS) return true;
    last = { timestamp, pageX, pageY };
    return false;
}

/** Props that let the space bar press a control. A phone's keyboard does that by itself. */
export function pressedBySpace(_onPress: () => void): object {
    return {};
}
