import type { Language } from '@/domain/languages';
import type { Pack } from '@/engine/pack';

type Loader = () => Promise<{ pack: Pack }>;

async function loadSimplified(): ReturnType<Loader> {
    const { files, packOf } = await import('./zh-Hans');
    return { pack: packOf(files) };
}

/** If it imported the Simplified files itself, Metro would have a browser fetch them at launch. */
async function loadTraditional(): ReturnType<Loader> {
    const [{ files, packOf }, { inTraditional }] = await Promise.all([
        import('./zh-Hans'),
        import('./zh-Hant'),
    ]);
    return { pack: packOf(inTraditional(files)) };
}

const LOADERS: Record<Language, Loader> = {
    en: () => import('./en'),
    'zh-Hans': loadSimplified,
    'zh-Hant': loadTraditional,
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

const loaded = new Map<Language, Pack>();

/** A pack is parsed only when its language is first asked for. */
export async function loadPack(language: Language): Promise<Pack> {
    const pack = loaded.get(language) ?? (await LOADERS[language]()).pack;
    loaded.set(language, pack);
    return pack;
}
