import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

import type { OverlayProps } from './Overlay';

/** Holds the keyboard's focus, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
    return (
        <Modal transparent aria-label={label} onRequestClose={onDismiss}>
            {/* Takes the first focus, which on a sheet still sliding in would scroll it askew. */}
            <View tabIndex={-1} />
            {children}
        </Modal>
    );
}
