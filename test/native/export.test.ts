import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { renderDocument } from '@/document';
import { translatorFor } from '@/lib/i18n';
import { printScript, removeExports, shareScript } from '@/services/export';

import { sample } from '../document/sample';

// Files go through expo-file-system's own code to the in-memory device that it ships for tests.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const t = translatorFor('en');
const source = { id: 'one', title: 'Puncture repair', script: sample };
const uriOf = (name) => `${Paths.cache.uri}exports/one/${name}`;
const coded = (code) => Object.assign(new Error(code), { code });

function cachedFiles(folder = Paths.cache) {
    return folder
        .list()
        .flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : entry.name));
}

beforeEach(() => {
    for (const entry of Paths.cache.list()) entry.delete();
    shareAsync.mockReset();
    printAsync.mockReset();
    printToFileAsync.mockReset().mockImplementation(async () => {
        const file = new File(Paths.cache, 'Print', 'random.pdf');
        file.create({ intermediates: true });
        file.write('%PDF');
        return { uri: file.uri, numberOfPages: 1 };
    });
});

test.each([
    ['md', 'text/markdown'],
    ['txt', 'text/plain'],
])('the share sheet receives a .%s file named after the title', async (format, mimeType) => {
    await shareScript(format, source, t, 'en');

    const uri = uriOf(`Puncture%20repair.${format}`);
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType }));
    expect(await new File(uri).text()).toBe(renderDocument(format, source, t, 'en'));
});

test('a PDF is made as A4 with 15 mm margins, and replaces the one before', async () => {
    await shareScript('pdf', source, t, 'en');
    await shareScript('pdf', source, t, 'en');

    const margin = expect.closeTo(42.52);
    expect(printToFileAsync).toHaveBeenCalledWith({
        html: renderDocument('html', source, t, 'en'),
        width: 595,
        height: 842,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        textZoom: 100,
    });
    expect(shareAsync).toHaveBeenLastCalledWith(
        uriOf('Puncture%20repair.pdf'),
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(cachedFiles()).toEqual(['Puncture repair.pdf']);
});

test.each([
    ['../a/b: "c"?', 'a b c.md'],
    ['50% off #1 {new} `x` [y] %2e', '50% off #1 {new} `x` y %2e.md'],
    ['🚲 补胎', '🚲 补胎.md'],
])('the title %j gives a URI that Android can parse', async (title, name) => {
    await shareScript('md', { ...source, title }, t, 'en');

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:\/\/([\w\-.!~*'():@&=+$,;/]|%[\dA-F]{2})+$/);
    expect(decodeURIComponent(uri)).toBe(uriOf(name));
});

test('the print dialog gets the A4 file', async () => {
    await printScript(source, t, 'en');
    expect(printAsync).toHaveBeenCalledWith({ uri: uriOf('Puncture%20repair.pdf') });
});

test('closing the print dialog on iOS is no error', async () => {
    printAsync.mockRejectedValue(coded('ERR_PRINT_INCOMPLETE'));
    await expect(printScript(source, t, 'en')).resolves.toBeUndefined();
});

test('a failed print, share or PDF rejects', async () => {
    printAsync.mockRejectedValue(coded('ERR_PRINTING_JOB_FAILED'));
    await expect(printScript(source, t, 'en')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
    shareAsync.mockRejectedValue(coded('ERR_SHARING_FAILED'));
    await expect(shareScript('txt', source, t, 'en')).rejects.toThrow('ERR_SHARING_FAILED');
    printToFileAsync.mockRejectedValue(coded('ERR_PDF_NOT_RENDERED'));
    await expect(shareScript('pdf', source, t, 'en')).rejects.toThrow('ERR_PDF_NOT_RENDERED');
});

test('a project’s files go with it, under any of its titles, and no others', async () => {
    await shareScript('md', source, t, 'en');
    await printScript({ ...source, title: 'Renamed' }, t, 'en');
    await shareScript('md', { ...source, id: 'two', title: 'Other' }, t, 'en');

    await removeExports('one');
    await removeExports('never-exported');
    expect(cachedFiles()).toEqual(['Other.md']);
});
