import base from './common.json';
import itemPhrases from './itemPhrases.json';
import stepPhrases from './stepPhrases.json';

/** The common content, with the phrases that several storylines share. */
export const common = { ...base, phrases: { ...base.phrases, ...itemPhrases, ...stepPhrases } };
