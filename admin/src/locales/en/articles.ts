export const articles = {
  description: "The neighbourhood guide, shown under Discover in the app.",
  add: "Write an article",
  "new": "New article",
  empty: {
    title: "No articles yet",
    description: "Tell visitors about a market, a cove or a walk nearby.",
  },
  summary: "Summary",
  body: "Text ({{language}})",
  markdownHint: "Markdown. Leave an empty line between paragraphs.",
  preview: "Preview",
  emptyPreview: "The formatted text appears here as you type.",
  externalImage: "The app shows the picture at {{url}} here.",
  formats: { heading: "Heading", bold: "Bold", italic: "Italic", list: "List", link: "Link" },
  locationHint: "Optional. For somewhere beyond the map, paste its coordinates from a maps app.",
  removeLocation: "Remove the location",
  deleteWarning: "It leaves the guide in both languages.",
};
