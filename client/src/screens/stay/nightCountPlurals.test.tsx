import "@test/removePluralRules";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

test.each([
  ["en", "2027-06-19", "18–19 June · 1 night"],
  ["en", "2027-06-21", "18–21 June · 3 nights"],
  ["tr", "2027-06-21", "18–21 Haziran · 3 gece"],
])(
  "without Intl.PluralRules, a stay in %s until %s reads %j",
  async (language, checkOut, expected) => {
    await renderApp({
      path: `/rooms?checkIn=2027-06-18&checkOut=${checkOut}`,
      deviceLanguages: [language],
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
