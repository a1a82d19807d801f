import { toCardinal as english } from 'n2words/en-US';
import { toCardinal as chinese } from 'n2words/zh-Hans-CN';

import type { Language } from './languages';

/** Longer runs are phone numbers and codes, which are read digit by digit. */
const AMOUNT = /(?<!\d)\d{1,6}(?!\d)/g;

function sayEnglish(text: string): string {
    return text
        .replace(/(?<![$£€¥₹\d])(19|20)([1-9]\d)\b/g, '$1 $2')
        .replace(/(?<=\d),(?=\d{3})/g, '')
        .replace(/[$£€¥₹](\d+)\.(\d\d)/g, '$1 $2')
        .replace(/[$£€¥₹]/g, ' dollars ')
        .replace(/(?<=\d)\.(?=\d)/g, ' point ')
        .replace(/(?<=\d) ?[ap]m\b/gi, ' ay em')
        .replace(/%/g, ' percent')
        .replace(AMOUNT, (digits) => ` ${english(Number(digits))} `);
}

function sayChinese(text: string): string {
    return text
        .replace(/(?<=\d),(?=\d{3})/g, '')
        .replace(/\d{4}(?=年)/g, (year) => Array.from(year).join(' '))
        .replace(/(?<=\d)[.:](?=\d)/g, '点')
        .replace(/[$£€¥₹]/g, '元')
        .replace(/%/g, '百分之')
        .replace(AMOUNT, (digits) =>
            chinese(Number(digits), { formal: false }).replace(/^一十/, '十'),
        );
}

/** Spells out numbers, prices and times in English and Chinese. Other languages keep their digits. */
export function sayNumbers(text: string, language: Language): string {
    if (!/\d/.test(text)) return text;
    if (language === 'en') return sayEnglish(text);
    return language.startsWith('zh') ? sayChinese(text) : text;
}
