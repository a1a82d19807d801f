import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

/** Holds the keyboard's focus, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
    return (
        <Modal transparent aria-label={label} onRequestClose={onDismiss}>
            {children}
        </Modal>
    );
}
