import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface OverlayProps {
    label: string;
    onDismiss: () => void;
    children: ReactNode;
}

/** Not a native modal: iOS refuses to open the share sheet while one of those is closing. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [onDismiss]);

    return (
        <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
            {children}
        </View>
    );
}
