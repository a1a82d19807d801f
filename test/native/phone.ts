// Stand-ins for native code only: the libraries' own JavaScript runs.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => jest.requireActual('../services/device/expo-sqlite'));
jest.mock('expo-crypto', () => jest.requireActual('../services/device/expo-crypto'));
jest.mock('expo-secure-store', () => jest.requireActual('../services/device/expo-secure-store'));
jest.mock('expo-network', () => jest.requireActual('../services/device/expo-network'));
// expo-router's test helpers would swap in Reanimated's mock, on which the bottom sheet cannot run.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Empty, as metro.config.js makes them.
for (const name of ['expo-symbols', '@expo/ui/jetpack-compose']) {
    jest.doMock(require.resolve(name, { paths: [require.resolve('expo-router')] }), () => ({}));
}

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: sized(700),
        measureFirstChildLayout: sized(700),
        measureItemLayout: sized(85),
    };
});
