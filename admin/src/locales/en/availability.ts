export const availability = {
  date: "Date",
  today: "Today",
  previousDays_one: "Previous day",
  previousDays_other: "Previous {{count}} days",
  nextDays_one: "Next day",
  nextDays_other: "Next {{count}} days",
  weekdays: "On these days",
  closed: "Closed",
  occupancy: "{{bookedCount, number}} of {{capacity, number}}",
  viewBookings: "View that day’s bookings",
  openVenues: "Go to Venues",
  notBookable: {
    title: "Bookings are turned off",
    description: "Visitors can’t book here until “Takes bookings” is on for this venue.",
    action: "Edit venue",
  },
  moneyErrors: {
    invalid: "Enter an amount in lira, such as 8500 or 8,500.50.",
    ambiguous: "“{{text}}” could be thousands or decimals. Type {{digits}}, or use two decimals.",
    zero: "The rate must be more than 0.",
    tooLarge: "This amount is too large. Check the number of digits.",
  },
};
