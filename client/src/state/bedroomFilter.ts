import { atom } from "jotai";

/** The bedroom counts that Living shows. Empty means all. */
export const bedroomFilterAtom = atom<number[]>([]);
