// Importing Sentry starts an interval, which it offers no way to stop and which outlives Jest.
const intervalIds = [];
const startInterval = globalThis.setInterval;

globalThis.setInterval = (...parameters) => {
  const intervalId = startInterval(...parameters);
  intervalIds.push(intervalId);
  return intervalId;
};

afterAll(() => {
  jest.useRealTimers();
  for (const intervalId of intervalIds) clearInterval(intervalId);
});
