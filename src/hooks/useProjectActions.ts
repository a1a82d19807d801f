import type { Project } from '@/domain/project';
import { deleteProject, duplicateProject } from '@/services/projects';
import { ask, choose } from '@/stores/prompts';

import { useTask } from './useTask';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

export type ProjectActions = Record<
    'duplicate' | 'delete' | 'showMenu',
    (project: Project) => void
>;

export function useProjectActions(): ProjectActions {
    const { t } = useTranslation();
    const toast = useToast();

    const { run: duplicate } = useTask(async (project: Project) => {
        await duplicateProject(project.id, (title) => t('projects.copyTitle', { title }));
        toast.show({ message: t('projects.duplicated') });
    });

    const { run: remove } = useTask(async (project: Project) => {
        const confirmed = await ask({
            title: t('projects.deleteTitle'),
            message: t('projects.deleteMessage', { title: project.title }),
            choices: [{ value: true, label: t('actions.delete'), destructive: true }],
        });
        if (confirmed) await deleteProject(project.id);
    }, 'delete-failed');

    async function showMenu(project: Project): Promise<void> {
        const action = await choose({
            title: project.title,
            choices: [
                { value: duplicate, label: t('actions.duplicate'), icon: 'copy-outline' },
                {
                    value: remove,
                    label: t('actions.delete'),
                    icon: 'trash-outline',
                    destructive: true,
                },
            ],
        });
        action?.(project);
    }

    return { duplicate, delete: remove, showMenu };
}
