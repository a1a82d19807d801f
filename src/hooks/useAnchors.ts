import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

export type Anchor = (id: string, view: View | null) => void;

interface Anchors {
    scrollerRef: RefObject<ScrollView | null>;
    /** For the one view that holds all of the scroller's content. */
    contentRef: RefObject<View | null>;
    anchor: Anchor;
    scrollTo: (id: string) => void;
}

/** Scrolls to views by name. */
export function useAnchors(): Anchors {
    const scrollerRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const views = useRef(new Map<string, View | null>());

    function scrollTo(id: string): void {
        if (!contentRef.current) return;
        views.current
            .get(id)
            ?.measureLayout(contentRef.current, (_x, y) => scrollerRef.current?.scrollTo({ y }));
    }

    return {
        scrollerRef,
        contentRef,
        anchor: (id, view) => void views.current.set(id, view),
        scrollTo,
    };
}
