export const team = {
  description: "Who can use the console, and for which venues.",
  search: "Search by name or email",
  noMatches: "Nobody on the team has that name or address.",
  member: "Member",
  name: "Name",
  ownName: "{{name}} (you)",
  role: "Role",
  venues: "Venues",
  venuesHint: "They see only these venues and their guests.",
  noVenues: "No venues yet",
  moreVenues: "{{names}} and {{count}} more",
  archivedVenue: "{{name}} (archived)",
  roleDescriptions: {
    door: "Checks guests in at their venues.",
    manager: "Runs their venues’ bookings, availability and content.",
    administrator: "Can do everything, including managing the team.",
  },
  invite: {
    title: "Invite a member",
    language: "Language of the invitation",
    submit: "Send invitation",
    success: "Member added. Their invitation is on its way.",
  },
  edit: {
    title: "Edit {{name}}",
    signsInAs: "Signs in as {{email}}",
    ownRoleWarning: "You’ll lose access to this page as soon as you save.",
  },
  remove: {
    label: "Remove {{name}}",
    title: "Remove {{name}}?",
    description:
      "They’ll be signed out everywhere at once. Their past changes stay in the audit log, and you can invite them again later.",
    ownDescription:
      "This is your own account. You’ll be signed out at once, and only another administrator can invite you back.",
    confirm: "Remove",
    success: "{{name}} was removed from the team.",
  },
};
