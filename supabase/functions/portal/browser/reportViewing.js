/** Marks the document viewed once the page is in front of someone. */
export function reportViewing() {
  function report() {
    if (document.hidden) return;
    document.removeEventListener('visibilitychange', report);
    const address = document.querySelector('meta[name=portal]').content;
    fetch(address, { method: 'POST', body: JSON.stringify({ action: 'viewed' }) }).catch(
      // The client can do nothing about it, and their next visit reports again.
      console.warn,
    );
  }
  document.addEventListener('visibilitychange', report);
  report();
}
