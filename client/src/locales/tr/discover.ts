import type { discover as en } from "../en/discover";

export const discover: typeof en = {
  filters: { transfer: "Transferler", trip: "Turlar", guide: "Rehber" },
  headings: { transfer: "Deniz transferleri", trip: "Tekne turları", guide: "Çevre rehberi" },
};
