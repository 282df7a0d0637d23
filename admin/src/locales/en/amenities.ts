export const amenities = {
  description: "Parking, toilets, ATMs and the other services on the app’s map.",
  add: "Add an amenity",
  "new": "New amenity",
  empty: {
    title: "No amenities yet",
    description:
      "Start with what visitors ask for most: parking, toilets and the information desk.",
  },
  chooseKind: "Choose a type",
  hours: "Hours",
  note: "Note for visitors",
  deleteWarning: "It leaves the app’s map and its list of amenities.",
};
