export const checkIn = {
  entrance: "Entrance",
  anyEntrance: "Any entrance",
  code: "Booking code",
  codeHint: "8 characters",
  codeRequired: "Type the code under the guest’s QR code.",
  action: "Check in",
  success: "{{name}} is checked in",
  failed: "We couldn’t check this code",
  next: "Next guest",
  undo: "Undo check-in",
  undone: "Check-in undone. The code can be used again.",
  camera: {
    start: "Start camera",
    retry: "Try the camera again",
    stop: "Stop camera",
    starting: "Waiting for the camera…",
    scanning: "Hold the QR code in the frame",
    off: {
      title: "Scan the guest’s QR code",
      description: "It’s on their booking in the Meltem app. You can also type the code below.",
    },
    denied: {
      title: "The camera is blocked",
      description:
        "Allow it in the browser’s site settings and close other apps that use it, or type the code below.",
    },
    missing: {
      title: "No camera found",
      description: "Type the code below, or open this page on a phone.",
    },
    insecure: {
      title: "The camera needs a secure address",
      description: "Open the console at its https:// address, or type the code below.",
    },
  },
  outcomes: {
    valid: {
      title: "Valid",
      description: "Checked in. Admit {{guests}}.",
    },
    already_used: {
      title: "Already used",
      description: "This code was checked in on {{time}}.",
    },
    cancelled: {
      title: "Cancelled",
      description: "Don’t admit: this booking was cancelled.",
      declined: "Don’t admit: the hotel didn’t accept this booking.",
      no_show: "This booking was marked as a no-show. Ask a manager for a new one.",
    },
    pending: {
      title: "Not confirmed yet",
      description: "Ask a manager to confirm this room, then scan again.",
    },
    wrong_day: {
      title: "Wrong day",
      description: "This booking is for {{date}}.",
    },
    wrong_venue: {
      title: "Wrong venue",
      description: "This booking is for {{venueName}}. Please direct the guest there.",
    },
    unknown: {
      title: "Code not found",
      description: "No booking has this code. Codes have 8 characters, and never 0, O, 1 or I.",
    },
  },
};
