/**
 * Keeps up to `lanes` pages on their way. Each call of the result resolves to the next reply in
 * order, with any behind it that have arrived too, so that they can share a commit.
 */
export function pageReader(ask, after, pages, lanes) {
  const coming = [];
  let asked = 0;

  function fill() {
    for (; coming.length < lanes && asked < pages.length; asked += 1) {
      const { until, tables } = pages[asked];
      const range = { p_after: pages[asked - 1]?.until ?? after, p_until: until, p_tables: tables };
      const page = {};
      page.settled = ask(range).then(
        (reply) => (page.reply = reply),
        (error) => (page.error = error),
      );
      coming.push(page);
    }
  }

  fill();
  return async () => {
    await coming[0].settled;
    if (coming[0].error) throw coming[0].error;
    const replies = [];
    while (coming[0]?.reply) replies.push(coming.shift().reply);
    fill();
    return replies;
  };
}
