import { createVenue } from "@dev/mock-server/factories/catalogue";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { QueryState } from "@/components/QueryState";
import { useVenueQuery } from "./catalogue";

function VenueName({ venueId }) {
  return (
    <QueryState query={useVenueQuery(venueId)} skeleton={null}>
      {venue => <Text>{venue.name}</Text>}
    </QueryState>
  );
}

test("a venue is selected from the catalogue by its id", async () => {
  const venues = [createVenue({ name: "Avlu" }), createVenue({ name: "Fener" })];

  await renderWithProviders(<VenueName venueId={venues[1].id} />, { state: { venues } });

  expect(await screen.findByText("Fener")).toBeOnTheScreen();
});

test("a venue that is not in the catalogue is reported as unavailable", async () => {
  await renderWithProviders(<VenueName venueId="removed" />, {
    state: { venues: [createVenue()] },
  });

  expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
});
