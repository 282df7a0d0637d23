export const programmes = {
  description: "Fairs, festivals and seasons that group events in the app’s calendar.",
  add: "Add a programme",
  "new": "New programme",
  empty: {
    title: "No programmes yet",
    description: "Add an art fair, a regatta or a wellness week, then link its events to it.",
  },
  statuses: { upcoming: "Upcoming", running: "On now", ended: "Ended" },
  eventsHint: "To add an event to the programme, choose the programme on that event’s page.",
  startDate: "First day",
  endDate: "Last day",
  dateOrder: "The last day can’t be before the first.",
  deleteWarning: "Its events stay in the app, without a programme.",
};
