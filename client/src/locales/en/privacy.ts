// Each line of a body is a paragraph.
export const privacy = {
  title: "Privacy notice",
  signInLink: "Read how we use your data in our <underline>privacy notice</underline>.",
  summary: {
    title: "No adverts, no tracking",
    body: "You can browse without an account. Everything between the app and our server is encrypted.",
  },
  stored: {
    title: "What we keep, and why",
    body: [
      "To sign you in and write to you: your email address, language and notification choices.",
      "To hold your bookings: your name, your phone number if you give it, what you booked, your notes and, where an activity asks, your children’s ages.",
      "To show them on any phone: your plan, waiting list, enquiries and notifications. If you allow notifications, we also keep the token that delivers them to this phone.",
    ].join("\n"),
  },
  device: {
    title: "What stays on your phone",
    body: [
      "Your location, step-free choice, saved places and the words you search for are never sent to us. Routes and reminders are worked out on your phone.",
      "A copy of your profile, tickets, plan and messages is kept for use offline. Signing out removes it, along with your saved places, searches, reminders and your children’s ages. Language and step-free stay set.",
    ].join("\n"),
  },
  recipients: {
    title: "Who sees it",
    body: [
      "A venue’s staff see the bookings and enquiries you make with them, with your contact details. The destination’s administrators see them for every venue.",
      "Our email and notification providers, including Apple or Google, carry the messages we send you.",
      "The map is drawn by Apple or Google, who can see the area you view and any starting address you look up.",
    ].join("\n"),
  },
  crashes: {
    title: "Crash reports",
    body: "If the app fails, it may send a report to Sentry, our error service. It describes the fault, the phone and the app’s version, and leaves out your contact details, notes, sign-in token and location.",
  },
  retention: {
    title: "How long we keep it",
    body: [
      "Until you choose “Delete my account”, which takes effect at once. Upcoming bookings must be cancelled first.",
      "Venues keep each booking’s code, dates, party size and price, no longer linked to you. To prevent abuse, sign-in attempts are counted against a scrambled form of your email and network address for about a day.",
    ].join("\n"),
  },
  rights: {
    title: "Your rights",
    body: "You can correct your name and phone number, or delete your account, under Account. For a copy of your data, or any other request, contact the information desk.",
  },
};
