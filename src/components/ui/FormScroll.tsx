import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for a field's counter and error above the keyboard. */
const CLEARANCE = 72;

export function FormScroll(props: ScrollViewProps): ReactNode {
    return (
        <KeyboardAwareScrollView
            bottomOffset={CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            {...props}
        />
    );
}
