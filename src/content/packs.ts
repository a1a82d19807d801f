import type { Language } from '@/domain/languages';
import type { Pack } from '@/engine/pack';

type Loader = () => Promise<{ pack: Pack }>;

const LOADERS: Partial<Record<Language, Loader>> & { en: Loader } = {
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
    th: () => import('./th'),
    tr: () => import('./tr'),
};

/** A pack is parsed only when its language is first asked for. */
export async function loadPack(language: Language): Promise<Pack> {
    return (await (LOADERS[language] ?? LOADERS.en)()).pack;
}
