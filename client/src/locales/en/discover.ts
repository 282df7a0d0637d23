export const discover = {
  filters: { transfer: "Transfers", trip: "Trips", guide: "Guide" },
  headings: { transfer: "Sea transfers", trip: "Boat trips", guide: "Neighbourhood guide" },
};
