import { router } from 'expo-router';

function openTab(path: '/' | '/settings'): void {
    if (router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
}

export function openProjects(): void {
    openTab('/');
}

export function openSettings(): void {
    openTab('/settings');
}

export function openScript(id: string): void {
    router.navigate(`/script/${id}`);
}

/** Closes what is above the script, or opens it in their place. */
export function returnToScript(id: string): void {
    router.dismissTo(`/script/${id}`);
}
