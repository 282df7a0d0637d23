import { createVisitorAtom } from "./visitorAtom";

/** The bedroom counts that Living shows. Empty means all. */
export const bedroomFilterAtom = createVisitorAtom<number[]>([]);
