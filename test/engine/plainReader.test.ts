import spanish from '@/content/es/lexicon.json';
import { loadPack } from '@/content/packs';
import { createPlainReader } from '@/engine/read/plain';
import { CUE_KINDS } from '@/engine/read/plain/cues';

const read = createPlainReader(spanish);
const said = ({ items }) => items.map((item) => item.said);
const kinds = ({ facts }) => facts.map(({ kind }) => kind);

function readerWith(cues, settings = {}) {
    return createPlainReader({
        cues: { ...Object.fromEntries(CUE_KINDS.map((kind) => [kind, ''])), ...cues },
        cuesMatchInsideWords: false,
        spacesEndClauses: false,
        numbers: '',
        choice: '^$',
        tagWord: '[A-Z][a-z]{3,}',
        stopWords: '',
        ...settings,
    });
}

describe('with the Spanish lexicon', () => {
    test.each([
        ['cómo coser un botón', 'howto'],
        ['COMO COSER UN BOTON', 'howto'],
        ['limonada: exprime, endulza, enfría', 'howto'],
        ['un día como cartero', 'routine'],
        ['cuatro grandes errores al regar', 'list'],
        ['POV: se acaba el papel', 'situation'],
        ['mi loro canta cuando llueve', 'unknown'],
        ['¿los peces duermen?', 'question'],
        ['cerrado por inventario', 'notice'],
        ['bar La Ola, terraza al sol, cerramos los lunes', 'unknown'],
    ])('%s is a %s', (idea, form) => {
        expect(read(idea).form).toBe(form);
    });

    test('sorts facts and keeps them as typed', () => {
        const brief = read(
            'nuestra miel, sin filtrar, 8,50 €, -10% hasta el jueves, pero hay poca',
        );
        expect(brief.traits).toEqual(['owner', 'priced']);
        expect(brief.facts).toEqual([
            { kind: 'detail', text: 'sin filtrar' },
            { kind: 'price', text: '8,50 €' },
            { kind: 'terms', text: '-10% hasta el jueves' },
            { kind: 'drawback', text: 'pero hay poca' },
        ]);
    });

    test.each([
        'quiero madrugar, pero la cama no me suelta',
        'mi tía dice «ven, siéntate, come» sin parar',
        'el Dr. Ruiz pierde las llaves',
    ])('keeps one sentence whole: %s', (idea) => {
        expect(read(idea)).toMatchObject({ slots: { premise: idea }, facts: [], items: [] });
    });

    test('a notice is titled by its news, not by its label alone', () => {
        expect(read('Aviso: la piscina abre en mayo')).toMatchObject({
            form: 'notice',
            slots: { title: 'Aviso: la piscina abre en mayo' },
        });
    });

    test('takes the reason for a complaint as a detail', () => {
        expect(read('no recomiendo esta sartén, se pega todo').facts).toEqual([
            { kind: 'detail', text: 'se pega todo' },
        ]);
    });

    test('keeps the twist out of the title and the tags', () => {
        expect(read('oigo ruidos en el balcón y resulta que era mi gato')).toMatchObject({
            slots: { title: 'oigo ruidos en el balcón', twist: 'era mi gato' },
            keywords: ['balcón'],
        });
    });

    test('finds props and a place, and makes tags of them', () => {
        expect(read('pierdo el paraguas en la oficina')).toMatchObject({
            slots: { topic: 'paraguas', location: 'oficina' },
            props: [{ word: 'paraguas', name: 'paraguas' }],
            keywords: ['paraguas', 'oficina'],
        });
    });

    test('takes no prop, place or tag from the twist', () => {
        expect(read('algo zumba y resulta que era el ventilador del garaje')).toMatchObject({
            slots: { topic: undefined, location: undefined },
            props: [],
            keywords: [],
        });
    });

    test('does not take a place out of the name of a prop', () => {
        expect(read('traje de baño reversible').slots).toMatchObject({
            topic: 'traje de baño',
            location: undefined,
        });
    });

    test.each([
        ['sigues saludando a mano alzada', []],
        ['mi hurón elige la respuesta equivocada', ['hurón']],
    ])('guesses at most one tag for %s', (idea, keywords) => {
        expect(read(idea).keywords).toEqual(keywords);
    });

    test.each([
        ['3 hábitos: leer, caminar y dormir', ['leer', 'caminar', 'dormir']],
        ['cómo aliñar: pon aceite, echa sal y pimienta', ['pon aceite', 'echa sal y pimienta']],
        ['cómo hacer té 1. hierve agua 2. sirve', ['hierve agua', 'sirve']],
        ['cómo pintar: lija, pinta y al final barniza', ['lija', 'pinta y al final barniza']],
    ])('lists the items of %s', (idea, items) => {
        expect(said(read(idea))).toEqual(items);
    });

    test('parts a price from the catch that follows it', () => {
        expect(kinds(read('la cantina, 7 euros pero mucha cola'))).toEqual(['price', 'drawback']);
    });

    test("takes a death in a drama's twist for plot", () => {
        const idea = 'ella pone dos platos y resulta que su marido murió';
        expect(read(idea, 'twist-drama').traits).not.toContain('sensitive');
    });

    test('takes "or not" for no second side', () => {
        expect(read('¿madrugar sirve o no?').form).toBe('question');
    });

    test('takes "or" in an offer for no comparison', () => {
        expect(read('velas de soja o de cera', 'product-seeding').form).toBe('unknown');
    });

    test('finds the two sides inside a longer question', () => {
        expect(read('para viajar: tren vs. avión, ¿cuál gana?').slots).toMatchObject({
            a: 'tren',
            b: 'avión',
        });
    });

    test('cuts a long idea with no punctuation into parts that can be said', () => {
        const parts = [
            'salimos temprano hacia el río con las cañas',
            'y no picó ni un solo pez en toda la mañana porque el cebo se había quedado en la nevera',
        ];
        const { slots, facts } = read(parts.join(' '));
        expect([slots.premise, ...facts.map(({ text }) => text)]).toEqual(parts);
    });

    test('does not take a function word for a topic without its accent', () => {
        expect(read('te hago unas uñas').keywords).toEqual(['uñas']);
    });

    test.each(['?', ':', '...', 'pov', '🤷', ': a, b'])('gives %j a title', (idea) => {
        expect(read(idea).slots.title).not.toBe('');
    });
});

describe('in other languages', () => {
    const unspaced = { cuesMatchInsideWords: true };

    test('German dates, subordinate clauses and compounds stay whole', () => {
        const brief = readerWith({ connector: 'der', topic: '*markt', money: 'Euro' })(
            'Flohmarkt am 3. Mai, der bis abends geht, Stand ca. 7,50 Euro',
        );
        expect(brief.slots.title).toBe('Flohmarkt am 3. Mai, der bis abends geht');
        expect(brief.facts).toEqual([{ kind: 'price', text: 'Stand ca. 7,50 Euro' }]);
        expect(brief.keywords).toEqual(['Flohmarkt']);
    });

    test('Russian stems give whole words, with or without the dots on ё', () => {
        const russian = readerWith(
            { topic: 'ребёнк*', listUnit: 'ошиб*' },
            { numbers: 'два/две, три' },
        );
        expect(russian('Две ошибки в поездке с ребенком')).toMatchObject({
            count: 2,
            keywords: ['ребенком'],
        });
    });

    test('inflected props, places and tags take their dictionary form', () => {
        const russian = readerWith({ prop: 'кружк*=кружка', place: 'кухн*=кухня' });
        expect(russian('ищу кружку на кухне')).toMatchObject({
            slots: { topic: 'кружка', location: 'кухня' },
            subject: 'кружку',
            props: [
                { word: 'кружку', name: 'кружка' },
                { word: 'кружка', name: 'кружка' },
            ],
            keywords: ['кружка', 'кухня'],
        });
    });

    test('Japanese counts follow their noun, and labels and connectors end their clause', () => {
        const japanese = readerWith(
            {
                listUnit: 'コツ, 選, つの',
                label: 'の動画を作って',
                connector: 'たら$',
                money: '円',
                twist: '実は',
            },
            { ...unspaced, numbers: '二, 三' },
        );
        expect(japanese('掃除のコツ5選の動画を作って')).toMatchObject({
            count: 5,
            slots: { title: '掃除のコツ5選' },
        });
        expect(japanese('早起きの三つのコツ').count).toBe(3);
        expect(japanese('疲れたら、このプリン、1,200円')).toMatchObject({
            slots: { title: '疲れたら、このプリン' },
            facts: [{ kind: 'price', text: '1,200円' }],
        });
        expect(japanese('夜中に足音がする。実は猫だった').slots.twist).toBe('猫だった');
    });

    test('Korean topics come without their particles', () => {
        const korean = readerWith(
            { topic: '강아지', listUnit: '가지', money: '원' },
            { ...unspaced, numbers: '두, 세' },
        );
        expect(korean('강아지가 싫어하는 세 가지')).toMatchObject({
            count: 3,
            keywords: ['강아지'],
        });
        expect(kinds(korean('동네 국밥집. 양이 많다. 9,000원'))).toEqual(['detail', 'price']);
    });

    test('Thai clauses end at spaces, but not those around a number', () => {
        const thai = readerWith(
            { money: 'บาท', drawback: 'แต่' },
            { ...unspaced, spacesEndClauses: true },
        );
        expect(thai('ร้านข้าวซอย ชามละ 60 บาท แต่รอนาน').facts).toEqual([
            { kind: 'price', text: 'ชามละ 60 บาท' },
            { kind: 'drawback', text: 'แต่รอนาน' },
        ]);
    });

    test('Arabic cues match after an article and without their hamza', () => {
        const brief = readerWith({ listUnit: 'أخطاء', topic: '*قهوة' })(
            '3 اخطاء في القهوة: ماء مغلي، طحن قديم، سكر كثير',
        );
        expect(brief).toMatchObject({ form: 'list', keywords: ['القهوة'] });
        expect(said(brief)).toEqual(['ماء مغلي', 'طحن قديم', 'سكر كثير']);
    });

    test('Turkish cues match in capitals and at the end of a question', () => {
        const turkish = readerWith({ howto: 'nasıl yapılır', question: 'mı$', topic: 'pilav' });
        expect(turkish('PİLAV NASIL YAPILIR')).toMatchObject({
            form: 'howto',
            keywords: ['PİLAV'],
        });
        expect(turkish('pilav ısıtılır mı').form).toBe('question');
    });
});

describe('with a story template', () => {
    test('the last sentence of a twist drama is its twist', () => {
        const { slots } = read(
            'Un niño pide pan cada tarde, sin pagar. Lo lleva a su abuela',
            'twist-drama',
        );
        expect(slots).toMatchObject({
            title: 'Un niño pide pan cada tarde, sin pagar',
            twist: 'Lo lleva a su abuela',
        });
    });

    test('laughter is not spoken', () => {
        expect(read('mi loro me imita jajaja', 'comedy').slots.premise).toBe('mi loro me imita');
    });
});

test.each([
    ['es', '¿Tren o avión?', 'Tren', 'avión'],
    ['pt-BR', 'alugar ou comprar, qual compensa?', 'alugar', 'comprar'],
    ['fr', 'Thé ou café ?', 'Thé', 'café'],
    ['de', 'Zug oder Auto', 'Zug', 'Auto'],
    ['it', 'mare o montagna?', 'mare', 'montagna'],
    ['ru', 'чай или кофе', 'чай', 'кофе'],
    ['id', 'ngekos atau ngontrak?', 'ngekos', 'ngontrak'],
    ['vi', 'trà hay cà phê?', 'trà', 'cà phê'],
    ['ar', 'شاي ولا قهوة؟', 'شاي', 'قهوة'],
    ['hi', 'चाय या कॉफ़ी?', 'चाय', 'कॉफ़ी'],
    ['ja', '賃貸と持ち家どっちが得', '賃貸', '持ち家'],
    ['ko', '전세랑 월세 뭐가 나을까', '전세', '월세'],
    ['th', 'ชาหรือกาแฟ', 'ชา', 'กาแฟ'],
    ['tr', 'çay mı kahve mi?', 'çay', 'kahve'],
])('a choice in %s has two sides', async (language, idea, a, b) => {
    expect((await loadPack(language)).read(idea)).toMatchObject({
        form: 'comparison',
        slots: { a, b },
    });
});
