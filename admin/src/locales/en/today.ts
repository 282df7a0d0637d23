export const today = {
  updated: "{{date}} · Updated at {{time}}",
  viewAll: "View all",
  showMore: "Show {{count}} more",
  showFewer: "Show fewer",
  setup: {
    title: "Set up your destination",
    description:
      "Arrivals and requests appear here once you have a venue. This order is the quickest.",
    siteMap: {
      title: "Upload the map",
      description: "You can then place everything else with a click.",
    },
    destination: {
      title: "Enter the contact details",
      description: "The information desk, and the ways to arrive.",
    },
    amenities: {
      title: "Add the amenities",
      description: "Start with the information desk, where suggested days begin.",
    },
    venues: {
      title: "Add the first venue",
      description: "Then give each hotel its rooms, and each restaurant its tables.",
    },
  },
  allotments: {
    title: "{{name}} needs more nights on sale",
    description: "Visitors can book a year ahead. Extend the allotment of {{roomTypeNames, list}}.",
    action: "Go to Rooms",
  },
  figures: {
    checkedIn: "Checked in",
    guests_one: "({{count}} guest)",
    guests_other: "({{count, number}} guests)",
    total: "of {{total, number}}",
    pendingRooms: "Pending rooms",
    changeRequests: "Change requests",
  },
  requests: {
    title: "Waiting for an answer",
    description: "Rooms and changes, oldest first",
    remaining: "{{count}} more will be listed as you answer these.",
    emptyTitle: "All caught up",
    emptyDescription: "New room and change requests appear here as they come in.",
  },
  arrivals: {
    title: "Arrivals",
    description: "Who’s next today",
    emptyTitle: "No arrivals for the rest of today",
    emptyDescription: "New bookings for today appear here as they come in.",
  },
  enquiries: {
    title: "New enquiries",
    empty: "No enquiry is waiting for a reply.",
  },
  occupancy: {
    title: "Occupancy",
    description: "The next two weeks",
    percentage: "{{value}}%",
    rooms: "{{date}}: {{bookedCount, number}} of {{capacity, number}} rooms booked",
    seats: "{{date}}: {{bookedCount, number}} of {{capacity, number}} places booked",
    closed: "{{date}}: nothing on offer",
    emptyTitle: "Nothing is open for booking",
    emptyDescription: "Add room allotments, a table schedule or sessions to see how full you are.",
    kinds: {
      room: "Rooms",
      table: "Tables",
      event: "Events",
      package: "Packages",
      boat: "Boats",
    },
  },
};
