export const account = {
  title: "Account",
  enquiries: "My enquiries",
  version: "Meltem · Version {{version}}",
  guest: {
    title: "Welcome to Meltem",
    message: "Sign in to book, plan your day and keep your tickets in one place.",
  },
  profile: {
    title: "Profile",
    addName: "Add your name",
    emailHint: "You sign in with this address, and we send your confirmations to it.",
    saved: "Your profile has been saved",
  },
  language: { title: "Language", hint: "Used in the app, and for your emails and notifications." },
  stepFree: { title: "Step-free routes", hint: "Avoid stairs in directions and plans" },
  signOut: {
    action: "Sign out",
    title: "Sign out of Meltem?",
    message:
      "Your tickets, reminders, saved places and searches will be removed from this phone. Your bookings and plan stay in your account.",
  },
  deletion: {
    title: "Delete my account",
    action: "Delete account",
    signedOutTitle: "Sign in to delete your account",
    signedOutMessage: "We’ll email you a code to check that it’s you.",
    blocked_one: "You have {{count}} upcoming booking",
    blocked_other: "You have {{count}} upcoming bookings",
    removed: {
      title: "Deleted straight away",
      body: "Your name, email address and phone number, your plan, enquiries, notifications and waiting list, and the notes and children’s ages on your bookings.\nYou’ll be signed out on every phone.",
    },
    kept: {
      title: "Kept without your name",
      body: "Venues keep each booking’s code, dates, party size and price for their records. It is no longer linked to you.",
    },
    confirmTitle: "Delete your account?",
    confirmMessage:
      "This can’t be undone. If you sign in again, you’ll start with an empty profile.",
    confirm: "Delete for good",
    keep: "Keep account",
    done: "Your account has been deleted",
  },
  cancellation: {
    action_one: "Cancel this booking",
    action_other: "Cancel these {{count}} bookings",
    title_one: "Cancel this booking?",
    title_other: "Cancel {{count}} bookings?",
    message: "Your places will be released to other guests. This can’t be undone.",
    confirm: "Yes, cancel",
    keep_one: "Keep it",
    keep_other: "Keep them",
    done_one: "Your booking has been cancelled",
    done_other: "Your bookings have been cancelled",
  },
  pastDeadline: {
    title: "Too late to cancel in the app",
    message: "Call the venue to cancel, or come back once the booking has started.",
    call: "Call {{venue}}",
  },
  crash: {
    title: "Something went wrong",
    message: "Meltem ran into a problem. Your bookings are safe. Restart to carry on.",
    restart: "Restart Meltem",
  },
};
