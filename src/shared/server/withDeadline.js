/** Settles as `promise` does, or rejects with `refusal` once `ms` have passed. */
export function withDeadline(promise, ms, refusal) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(refusal), ms);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
