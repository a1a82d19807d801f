import type { Language } from '@/domain/languages';
import type { Pack } from '@/engine/pack';

import type { ChineseFiles } from './toChinesePack';

type Loader = () => Promise<{ pack: Pack }>;

/** If both Chinese packs imported their lexicon, Metro would have a browser fetch it at launch. */
async function withLexicon(loading: Promise<{ files: ChineseFiles }>): ReturnType<Loader> {
    const [{ files }, { toChinesePack }] = await Promise.all([loading, import('./toChinesePack')]);
    return { pack: toChinesePack(files) };
}

const LOADERS: Record<Language, Loader> = {
    en: () => import('./en'),
    'zh-Hans': () => withLexicon(import('./zh-Hans')),
    'zh-Hant': () => withLexicon(import('./zh-Hant')),
    ja: () => import('./ja'),
    ko: () => import('./ko'),
    es: () => import('./es'),
    'pt-BR': () => import('./pt-BR'),
    fr: () => import('./fr'),
    de: () => import('./de'),
    it: () => import('./it'),
    ru: () => import('./ru'),
    ar: () => import('./ar'),
    hi: () => import('./hi'),
    id: () => import('./id'),
    vi: () => import('./vi'),
    th: () => import('./th'),
    tr: () => import('./tr'),
};

/** A pack is parsed only when its language is first asked for. */
export async function loadPack(language: Language): Promise<Pack> {
    return (await LOADERS[language]()).pack;
}
