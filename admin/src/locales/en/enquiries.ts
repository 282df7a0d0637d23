export const enquiries = {
  description: "Questions about the residences, answered by email.",
  status: "Status",
  allResidences: "All residences",
  back: "Back to the list",
  page: "Page {{pageNumber}} of {{pageCount}}",
  previousPage: "Previous",
  nextPage: "Next",
  answeredBy: "Answered by {{name}}",
  noMatches: "No enquiry matches these filters.",
  statuses: {
    "new": "New",
    answered: "Answered",
  },
  empty: {
    title: "No enquiries yet",
    description: "When a visitor asks about a residence in the app, it appears here.",
  },
  unselected: {
    title: "Choose an enquiry",
    description: "Open one from the list to read it and reply.",
  },
  reply: {
    label: "Your reply",
    description:
      "They use the app in {{language}}. Your reply goes to {{email}} and can’t be edited afterwards.",
    submit: "Send reply",
    success: "Your reply is on its way",
    conflict:
      "This enquiry already has the answer above. To add anything, copy your draft into an email.",
    discard: "Discard draft",
  },
};
