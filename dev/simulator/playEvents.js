/**
 * Runs `scenario` to its end and returns `{events}`, one entry per event.
 * `startEvent(event)` may return a function that gives the event's entry at
 * the end. Events with the same `atMs` start in the order listed.
 */
export const playEvents = async ({scenario, scheduler, startEvent}) => {
  const collectors = [];
  const errors = [];
  scenario.events.forEach((event, index) =>
    scheduler.startTimer(event.atMs, async () => {
      try {
        collectors[index] = await startEvent(event);
      } catch (error) {
        errors.push(new Error(`events[${index}] failed`, {cause: error}));
      }
    }),
  );
  await scheduler.advanceTime(scenario.durationMs);
  if (errors.length > 0) {
    throw errors[0];
  }
  const events = [];
  for (const index of scenario.events.keys()) {
    events.push((await collectors[index]?.()) ?? {});
  }
  return {events};
};
