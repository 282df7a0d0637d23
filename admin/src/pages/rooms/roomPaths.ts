export function getInventoryPath(venueId: string): string {
  return `/rooms?venueId=${venueId}`;
}

export function getRoomTypesPath(venueId: string): string {
  return `/rooms/${venueId}/types`;
}
