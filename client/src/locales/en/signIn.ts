export const signIn = {
  action: "Sign in",
  title: {
    table: "Sign in to reserve your table",
    room: "Sign in to book your room",
    event: "Sign in to reserve your place",
    bookings: "Sign in to see your bookings",
    plan: "Sign in to plan your day",
    enquiry: "Sign in to send your enquiry",
    notifications: "Sign in to be notified",
    general: "Sign in to book and plan",
  },
  explanation: "We’ll email you a six-digit code. There is no password to remember.",
  email: "Email",
  emailPlaceholder: "you@example.com",
  emailHasTurkishLetter: "Type the address without Turkish letters, such as “{{letter}}”",
  emailInvalid: "Enter an email address, such as you@example.com",
  keepBrowsing: "Keep browsing",
};
