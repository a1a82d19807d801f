import { randomUUID } from 'expo-crypto';
import { useState, type Dispatch, type SetStateAction } from 'react';

import { moveItem, patchItem, removeItem, type Step } from '@/domain/editing';
import { LIST_LIMIT } from '@/domain/script';

import { useToast } from './useToast';

export interface ItemActions<T> {
    patch: (id: string, patch: Partial<T>) => void;
    move: (id: string, step: Step) => void;
    remove: (id: string) => void;
}

interface Items<T> {
    items: T[];
    setItems: Dispatch<SetStateAction<T[]>>;
    /** These never change, so that a keystroke redraws its own row only. */
    actions: ItemActions<T>;
    add: (create: (id: string) => T) => void;
    /** The item to put the cursor in. */
    addedId: string | null;
}

/** An editor's ordered list. */
export function useItems<T extends { id: string }>(initial: T[]): Items<T> {
    const toast = useToast();
    const [items, setItems] = useState(initial);
    const [addedId, setAddedId] = useState<string | null>(null);

    const actions: ItemActions<T> = {
        patch: (id, patch) => setItems((current) => patchItem(current, id, patch)),
        move: (id, step) => setItems((current) => moveItem(current, id, step)),
        remove: (id) => setItems((current) => removeItem(current, id)),
    };

    const full = items.length >= LIST_LIMIT;
    function add(create: (id: string) => T): void {
        if (full) return toast.showProblem('list-full');
        const item = create(randomUUID());
        setItems((current) => [...current, item]);
        setAddedId(item.id);
    }

    return { items, setItems, actions, add, addedId };
}
