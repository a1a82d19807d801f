import './phone';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { SECTION_KINDS } from '@/domain/script';
import { queryClient } from '@/lib/queryClient';
import en from '@/locales/en.json';
import { deleteProject, listProjects, updateScript } from '@/services/projects';
import { startScript } from '@/services/scriptWriter';

import { REQUEST } from '../services/launch';

const PATIENT = { timeout: 30_000 };
const text = (wanted) => screen.findAllByText(wanted, undefined, PATIENT);

let timestamp = 0;
async function press(name, role = 'button') {
    const nativeEvent = { timestamp: (timestamp += 1000), pageX: 0, pageY: 0 };
    const target = await screen.findByRole(role, { name }, PATIENT);
    await act(async () => fireEvent.press(target, { nativeEvent }));
}

async function launch(location) {
    render(<ExpoRoot context={getMockContext('src/app')} location={location} />);
    await screen.findAllByRole('heading', undefined, PATIENT);
}

let id;
beforeEach(async () => {
    for (const project of await listProjects()) await deleteProject(project.id);
    ({ id } = await startScript(REQUEST, 'instant'));
    queryClient.clear();
});
afterAll(() => queryClient.clear());

describe(`on ${Platform.OS}`, () => {
    test('Projects duplicates, searches and deletes', async () => {
        await launch('/');
        await press(/^More actions/);
        await press('Duplicate');
        await text(`${REQUEST.idea} (copy)`);
        fireEvent.changeText(screen.getByLabelText(en.projects.search), 'COPY');
        fireEvent(screen.getByTestId('project'), 'accessibilityAction', {
            nativeEvent: { actionName: 'delete' },
        });
        await press('Delete');
        expect(await text('No matches')).toHaveLength(1);
        expect(await listProjects()).toMatchObject([{ id }]);
    });

    test('New script generates, and Script shows eight sections and the Export sheet', async () => {
        await launch('/new');
        fireEvent.changeText(screen.getByLabelText('Idea'), 'My goat audits the garden');
        await press('Comedy', 'radio');
        await press('Generate');
        for (const kind of SECTION_KINDS) await text(en.sections[kind]);
        expect(screen.getByTestId('total')).toHaveTextContent('30 of 30 s');
        await press('Export');
        expect(await text(en.export.pdf)).toHaveLength(1);
        await press('Close');
    });

    test.each([
        ['hook', 'Line'],
        ['scenes', 'Summary'],
        ['shots', 'Action'],
        ['props', 'Item 1'],
        ['locations', 'Item 1'],
        ['checklist', 'Item 1'],
        ['caption', 'Caption'],
        ['hashtags', 'Item 1'],
    ])('the %s editor saves and returns to Script', async (kind, field) => {
        await launch(`/script/${id}/edit/${kind}`);
        fireEvent.changeText(screen.getAllByLabelText(field)[0], 'MyOwnWord');
        await press('Save');
        expect(await text(/MyOwnWord/)).toHaveLength(1);
    });

    test('Fill in asks for a blank', async () => {
        const blanks = [{ token: '[town]', question: 'Where is it?', seconds: 1, answer: null }];
        await updateScript(id, (saved) => ({
            ...saved,
            script: { ...saved.script, caption: 'In [town]', blanks },
        }));
        await launch(`/script/${id}/blanks`);
        expect(await text('Where is it?')).toHaveLength(1);
    });

    test('a failed project says why, and opens its options', async () => {
        const failed = await startScript(REQUEST, 'ai');
        await failed.finished;
        await launch(`/script/${failed.id}`);
        await text(en.errors['no-key']);
        await press('Edit options');
        expect(await screen.findByLabelText('Idea')).toHaveDisplayValue(REQUEST.idea);
    });

    test('an unreadable key store is reported, and projects still open', async () => {
        await getItemAsync.withImplementation(
            () => Promise.reject(new Error('Could not decrypt')),
            async () => {
                await launch('/settings');
                await text(en.settings.keyUnreadable);
                await press('Projects', 'tab');
                await press(/^My dog/);
                expect(await text(en.document.draftNotice)).toHaveLength(1);
            },
        );
    });

    test.each([
        ['/script/gone', 'project-missing'],
        ['/nowhere', 'page-missing'],
    ])('the link %s gets a message', async (link, problem) => {
        await launch(link);
        expect(await text(en.errors[problem])).toHaveLength(1);
    });

    test('Settings switches the language', async () => {
        await launch('/settings');
        await press(/^Language/);
        await press('Deutsch', 'radio');
        expect(await text('Einstellungen')).toHaveLength(2);
    });
});
