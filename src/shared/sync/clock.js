// The server read its clock at some time between the request and the reply.
const SLACK_MS = 500;

/** Corrects the store's clock if a reply shows it to be wrong. `askedAt` is by the device's own. */
export async function correctClock(store, askedAt, serverNow) {
  const { clock } = store;
  const [least, most] = [serverNow - clock.deviceNow(), serverNow - askedAt];
  if (clock.offsetMs >= least - SLACK_MS && clock.offsetMs <= most + SLACK_MS) return;
  const offsetMs = Math.round((least + most) / 2);
  await store.setValue('clockOffsetMs', offsetMs);
  clock.offsetMs = offsetMs;
}
