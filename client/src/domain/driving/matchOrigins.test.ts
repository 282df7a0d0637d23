import { matchOrigins } from "./matchOrigins";

const origins = ["Bodrum", "Milas–Bodrum Airport", "Milas", "Muğla", "İzmir", "Ankara"].map(
  name => ({
    name,
    lat: 37,
    lon: 27,
    roadDistanceKm: 10,
    drivingMinutes: 10,
  }),
);

describe("matchOrigins", () => {
  test.each([
    ["IZMIR", ["İzmir"]],
    [" mugla ", ["Muğla"]],
    ["ank", ["Ankara"]],
    ["bodrum", ["Bodrum"]],
    ["bodrum airport", ["Milas–Bodrum Airport"]],
    ["Bodrum havaalanı", ["Milas–Bodrum Airport"]],
    ["Milas-Bodrum Airport", ["Milas–Bodrum Airport"]],
    ["Kıbrıs Şehitleri Cd. No:5, 35220 Konak/İzmir", ["İzmir"]],
    ["İzmir Caddesi 12, Ankara", ["Ankara"]],
    ["Atatürk Cad. 5, Bodrum, Muğla", ["Bodrum", "Muğla"]],
    ["London", []],
    ["a", []],
    ["?!", []],
  ])('matches "%s" to %j', (address, expectedNames) => {
    expect(matchOrigins(address, origins).map(origin => origin.name)).toEqual(expectedNames);
  });
});
