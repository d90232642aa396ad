/** Runs the signature pad and sends the answer. The server holds the rules and words each refusal. */
export function takeAnswer() {
  const byId = (id) => document.getElementById(id);
  const form = byId('answer');
  if (!form) {
    if (history.state === 'answered') byId('answered').scrollIntoView();
    return;
  }

  const pad = byId('signature');
  const choices = [...byId('choices').children];
  let strokes = [];

  function draw() {
    const lines = strokes.map((stroke) => `M${stroke[0]}L${stroke.join(' ')}`);
    pad.querySelector('path').setAttribute('d', lines.join(''));
  }

  function extendStroke({ clientX, clientY }) {
    const { left, top, width, height } = pad.getBoundingClientRect();
    const within = (value, most) => Math.round(Math.min(Math.max(value, 0), most) * 10) / 10;
    const [x, y] = [within(clientX - left, width), within(clientY - top, height)];
    const stroke = strokes[strokes.length - 1];
    const last = stroke[stroke.length - 1];
    if (last && Math.hypot(x - last[0], y - last[1]) < 1.5) return;
    stroke.push([x, y]);
    draw();
  }

  function showProblem({ message, hint }) {
    const field = ['signerName', 'signature', 'comment'].includes(hint) && byId(hint);
    const problem = byId(`${field ? hint : 'answer'}-problem`);
    problem.textContent = message;
    if (field) field.focus({ preventScroll: true });
    problem.scrollIntoView({ block: 'center' });
  }

  async function send(decision) {
    const answer = { ...Object.fromEntries(new FormData(form)), action: 'sign', decision, strokes };
    const response = await fetch(document.querySelector('meta[name=portal]').content, {
      method: 'POST',
      body: JSON.stringify(answer),
      signal: AbortSignal.timeout?.(30_000),
    });
    if (response.ok) {
      history.scrollRestoration = 'manual';
      history.replaceState('answered', '');
      location.reload();
      return true;
    }
    // The page is out of date: signed, changed, void or expired.
    const stale = response.status === 409 || response.status === 410;
    byId('reload').hidden = !stale;
    byId('choices').hidden = stale;
    showProblem(await response.json());
    return false;
  }

  async function answer({ target }) {
    for (const problem of form.querySelectorAll('[role=alert]')) problem.textContent = '';
    // A slip of the thumb must not decline for good.
    if (target.dataset.again && target.textContent !== target.dataset.again) {
      target.textContent = target.dataset.again;
      showProblem({ message: 'Decline? It cannot be approved afterward.' });
      return;
    }
    for (const choice of choices) choice.disabled = true;
    const sent = await send(target.value).catch(() =>
      showProblem({
        message: 'Your answer did not go through. Check your connection, then try again.',
      }),
    );
    for (const choice of choices) choice.disabled = Boolean(sent);
  }

  pad.addEventListener('pointerdown', (event) => {
    if (!event.isPrimary) return;
    pad.setPointerCapture(event.pointerId);
    byId('signature-problem').textContent = '';
    strokes.push([]);
    extendStroke(event);
  });
  pad.addEventListener('pointermove', (event) => {
    if (event.isPrimary && pad.hasPointerCapture(event.pointerId)) extendStroke(event);
  });
  // Safari ignores `touch-action` on SVG.
  pad.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
  byId('clear').addEventListener('click', () => {
    strokes = [];
    draw();
  });
  byId('reload').addEventListener('click', () => location.reload());
  form.addEventListener('submit', (event) => event.preventDefault());
  for (const choice of choices) choice.addEventListener('click', answer);
}
