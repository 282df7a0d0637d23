export const explore = {
  empty: {
    title: "Nothing here yet",
    message: "This part of the guide is still being prepared.",
    refresh: "Check again",
  },
  filters: {
    resultCount_one: "{{count}} result",
    resultCount_other: "{{count}} results",
    showResults_one: "Show {{count}} result",
    showResults_other: "Show {{count}} results",
    clear: "Clear",
    reset: "Reset filters",
    noMatches: "Nothing matches",
    noMatchesHint: "Try removing a filter or two.",
  },
};
