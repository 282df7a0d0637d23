export const article = {
  overline: "Neighbourhood guide · {{minutes}} min read",
  showOnMap: "Show on the map",
  linkFailed: "This link can’t be opened.",
};
