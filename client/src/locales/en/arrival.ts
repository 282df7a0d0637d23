export const arrival = {
  title: "Getting here",
  drivingTime: "Driving time",
  routeFromLocation: "Route from my location",
  typeAddress: "Type an address",
  typeInstead: "Type where you’re starting from instead.",
  openInMaps: "Open in Maps",
  address: {
    label: "Starting address",
    placeholder: "Address, town or airport",
    submit: "Show driving time",
    notFound: "We couldn’t find that address. Try the nearest town or airport.",
    ambiguous: "Which of these is nearest?",
  },
  estimate: {
    fromLocation: "From your location",
    fromAddress: "From {{name}}",
    duration: "About {{duration}}",
    roadDistance: "About {{distance}} by road. Traffic isn’t included.",
    straightLine: "{{distance}} in a straight line",
    noDuration: "We can’t estimate the drive from there. Maps will show the full route.",
    arrived: "You’re already here",
    welcome: "Welcome! The map will guide you on foot.",
  },
  empty: {
    title: "No travel information yet",
    message: "Ways to reach us will appear here as soon as they’re added.",
  },
};
