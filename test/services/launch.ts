import { erase, file } from './device/expo-sqlite';

export const REQUEST = {
    idea: 'My dog steals one sock every morning',
    templateId: 'comedy',
    videoType: 'story',
    lengthSec: 30,
    platform: 'reels',
    style: 'funny',
    language: 'en',
};

const MODULES = [
    '@/services/projects',
    '@/services/scriptWriter',
    '@/services/runningRequests',
    '@/services/settings',
    '@/services/aiAccess',
    '@/services/export',
    'expo-network',
    'expo-secure-store',
];

/** The services as they are after a restart: nothing is left but the database file. */
export function relaunch() {
    jest.resetModules();
    return Object.assign({}, ...MODULES.map((name) => jest.requireActual(name)));
}

export function install() {
    erase();
    return relaunch();
}

export const sql = (statement) => file().exec(statement)[0]?.values;
