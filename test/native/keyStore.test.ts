import * as SecureStore from 'expo-secure-store';

import * as phone from '@/services/keyStore';
import * as browser from '@/services/keyStore.web';

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
        getItemAsync: jest.fn(async (name) => items.get(name) ?? null),
        setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
        deleteItemAsync: jest.fn(async (name) => void items.delete(name)),
    };
});

const target = { provider: 'compatible', baseUrl: 'https://models.example/v1' };
const NO_KEY = { key: null, unreadable: false };

describe.each([
    ['a phone', phone],
    ['a browser', browser],
])('in %s', (_, store) => {
    beforeEach(() => store.saveKey(target, ' my-\nkey '));

    test('a key comes back clean, however its address is spelled', async () => {
        const respelled = { ...target, baseUrl: 'HTTPS://models.example/v1/' };
        expect(await store.readKey(respelled)).toEqual({ key: 'my-key', unreadable: false });
    });

    test.each([
        { provider: 'openai' },
        { baseUrl: 'https://other.example/v1' },
        { baseUrl: 'https://models.example:8443/v1' },
        { baseUrl: 'https://models.example/other' },
        { baseUrl: '' },
    ])('it is not given out for %j', async (change) => {
        expect(await store.readKey({ ...target, ...change })).toEqual(NO_KEY);
    });

    test('a key for another provider replaces it', async () => {
        await store.saveKey({ provider: 'gemini' }, 'next-key');
        expect(await store.readKey(target)).toEqual(NO_KEY);
    });

    test('an empty key or a bad address is refused and replaces nothing', async () => {
        await expect(store.saveKey(target, ' ')).rejects.toThrow('empty key');
        await expect(store.saveKey({ ...target, baseUrl: 'x' }, 'k')).rejects.toThrow('address');
        expect((await store.readKey(target)).key).toBe('my-key');
    });

    test('a removed key is gone', async () => {
        await store.removeKey();
        expect(await store.readKey(target)).toEqual(NO_KEY);
    });
});

test('the key is stored for this device only, under a name that the store takes', async () => {
    await phone.saveKey(target, 'my-key');
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/^[\w.-]+$/),
        expect.stringContaining('my-key'),
        { keychainAccessible: 'this device only' },
    );
});

test('an unreadable or damaged store means no key, and says so', async () => {
    SecureStore.getItemAsync
        .mockRejectedValueOnce(new Error('Could not decrypt'))
        .mockResolvedValueOnce('{"key');
    expect(await phone.readKey(target)).toEqual({ key: null, unreadable: true });
    expect(await phone.readKey(target)).toEqual({ key: null, unreadable: true });
});
