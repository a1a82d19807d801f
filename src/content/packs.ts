import type { Language } from '@/domain/languages';
import type { Pack } from '@/engine/pack';

type Loader = () => Promise<{ pack: Pack }>;

const english: Loader = () => import('./en');
const LOADERS: Partial<Record<Language, Loader>> = {
    en: english,
    'zh-Hans': () => import('./zh-Hans'),
    'zh-Hant': () => import('./zh-Hant'),
    es: () => import('./es'),
};

/** A pack is parsed only when its language is first asked for. */
export async function loadPack(language: Language): Promise<Pack> {
    return (await (LOADERS[language] ?? english)()).pack;
}
