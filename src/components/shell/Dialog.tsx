import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';

interface DialogProps {
    title: string;
    onDismiss: () => void;
    children: ReactNode;
}

export function Dialog({ title, onDismiss, children }: DialogProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Overlay label={title} onDismiss={onDismiss}>
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={tw`grow items-center justify-center px-5 py-14`}>
                    <View style={tw`w-full max-w-90 gap-2 rounded-3xl bg-raised px-5 pb-3 pt-5`}>
                        <Text role="heading" aria-level={2} style={tw`bold text-heading`}>
                            {title}
                        </Text>
                        {children}
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Overlay>
    );
}
