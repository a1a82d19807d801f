import type { Language } from '@/domain/languages';
import type { Pack } from '@/engine/pack';

type Loader = () => Promise<{ pack: Pack }>;

const LOADERS: Record<Language, Loader> = {
    en: () => import('./en'),
    'zh-Hans': () => import('./zh-Hans'),
    'zh-Hant': () => import('./zh-Hant'),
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
