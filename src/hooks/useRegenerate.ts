import type { Engine } from '@/domain/options';
import { withUndo, type Replaced } from '@/domain/savedScript';
import type { SectionKind } from '@/domain/script';
import { openSettings } from '@/lib/navigation';
import { isAiProblem, isFixedInSettings, problemOf } from '@/services/problems';
import { updateScript } from '@/services/projects';
import { regenerateSection } from '@/services/scriptWriter';
import { ask } from '@/stores/prompts';

import { useTask } from './useTask';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** Regenerates a section: asks before replacing edits, offers Instant if AI fails, then offers Undo. */
export function useRegenerate(
    projectId: string,
    kind: SectionKind,
    engine: Engine,
): (edited: boolean) => void {
    const { t } = useTranslation();
    const toast = useToast();

    function undo(replaced: Replaced): void {
        updateScript(projectId, (saved) => withUndo(saved, replaced)).catch((error) =>
            toast.showProblem(problemOf(error, 'save-failed')),
        );
    }

    async function regenerateWith(chosen: Engine): Promise<void> {
        const replaced = await regenerateSection(projectId, kind, chosen);
        toast.show({
            message: t('script.regenerated', { section: t(`sections.${kind}`) }),
            action: { label: t('actions.undo'), onPress: () => undo(replaced) },
        });
    }

    async function offerInstant(error: unknown): Promise<void> {
        const problem = problemOf(error, 'save-failed');
        if (problem === 'cancelled') return;
        if (!isAiProblem(error)) throw error;
        const choice = await ask({
            title: t(`errors.${problem}`),
            message: t('script.unchanged'),
            choices: [
                { value: 'instant', label: t('actions.useInstant') },
                ...(isFixedInSettings(problem)
                    ? [{ value: 'settings', label: t('actions.openSettings') }]
                    : []),
            ],
        });
        if (choice === 'instant') await regenerateWith('instant');
        if (choice === 'settings') openSettings();
    }

    return useTask(async (edited: boolean) => {
        const confirmed =
            !edited ||
            (await ask({
                title: t('script.replaceTitle'),
                message: t('script.replaceMessage'),
                choices: [{ value: true, label: t('actions.regenerate') }],
            }));
        if (confirmed) await regenerateWith(engine).catch(offerInstant);
    }).run;
}
