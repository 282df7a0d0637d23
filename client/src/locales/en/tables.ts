export const tables = {
  title: "Reserve a table",
  changeTitle: "Change your table",
  guests: "Guests",
  maxGuests: "Up to {{max}}",
  addGuest: "Add a guest",
  removeGuest: "Remove a guest",
  mealTabs: { breakfast: "Breakfast", brunch: "Brunch", lunch: "Lunch", dinner: "Dinner" },
  pickTime: "Pick a time",
  pickAnotherTime: "Pick another time",
  summary: "{{meal}} for {{guests}}",
  noSlots: {
    title_one: "No free tables for {{count}} guest",
    title_other: "No free tables for {{count}} guests",
    nextDate: "Next free day: {{date}}",
    findNextDate: "Find the next free day",
    noLaterDate: "Later days are full too. Try another meal or a smaller party.",
  },
  noService: {
    title: "No table bookings here",
    message: "{{venue}} doesn’t take table bookings in the app.",
    call: "Call the venue",
  },
};
