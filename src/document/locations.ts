import { locationUse, type LocationItem, type Script } from '@/domain/script';
import type { Translate } from '@/locales/keys';

import { fromScript, joinFilled, plain, within, type Phrase } from './phrase';

/** "hook, scenes 1, 3". Empty for a location that no scene uses. */
export function locationUseText(
    location: LocationItem,
    { scenes }: Pick<Script, 'scenes'>,
    t: Translate,
): string {
    const { inHook, sceneNumbers } = locationUse(location, scenes);
    const separator = t('document.listSeparator');
    const numbers = sceneNumbers.join(separator);
    const inScenes = (): string => {
        if (sceneNumbers.length === 0) return '';
        if (sceneNumbers.length === 1) return t('document.useScene', { numbers });
        if (sceneNumbers.length === scenes.length) return t('document.useAll');
        return t('document.useScenes', { numbers });
    };
    return joinFilled([inHook ? t('document.useHook') : '', inScenes()], separator);
}

export function locationPhrase(location: LocationItem, script: Script, t: Translate): Phrase {
    const use = locationUseText(location, script, t);
    const name = fromScript(location.text);
    return use === '' ? name : within((place) => t('document.usedFor', { place, use }), name);
}

/** "Kitchen (hook, scenes 1, 3)" */
export function locationText(location: LocationItem, script: Script, t: Translate): string {
    return plain(locationPhrase(location, script, t));
}
