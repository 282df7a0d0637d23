export const venue = {
  status: {
    open: "Open now",
    closesSoon: "Closes soon",
    opensAt: "Opens at {{time}}",
    closed: "Closed",
    until: "until {{time}}",
    allDay: "open 24 hours",
    closedNow: "closed now",
    opensTomorrow: "opens tomorrow at {{time}}",
    opensOn: "opens {{date}} at {{time}}",
  },
  priceLevel: "Price level {{level}} of 4",
  save: "Save {{name}}",
  unsave: "Remove {{name}} from saved places",
  share: "Share",
  shareFailed: "Sharing didn’t work. Please try again.",
};
