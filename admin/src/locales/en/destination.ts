export const destination = {
  description: "How visitors contact the destination and get here.",
  tabs: { contact: "Contact", arrival: "Arrival", origins: "Origins" },
  hasErrors: "Has fields to check",
  contact: {
    title: "Name and contact",
    description: "Give the information desk’s phone number and email.",
    address: "Address",
  },
  entrance: { title: "Arrival point", description: "Driving directions end here." },
  arrival: {
    title: "Ways to arrive",
    description: "Shown under Getting here in the app.",
    add: "Add a way to arrive",
    kinds: {
      road: "By road",
      sea: "By sea",
      parking: "Parking",
      valet: "Valet",
      ev: "EV charging",
    },
  },
  origins: {
    title: "Origins",
    description:
      "Towns and airports with a known drive. The app estimates a visitor’s drive from the nearest one.",
    add: "Add an origin",
    edit: "Edit the origin",
    apply: "Done",
    distance: "By road",
    duration: "Driving time",
    kilometers: "{{value, number}} km",
    minutes: "{{minutes}} min",
    hoursAndMinutes: "{{hours}} h {{minutes}} min",
    roadDistanceKm: "Road distance (km)",
    drivingMinutes: "Driving time (minutes)",
  },
};
