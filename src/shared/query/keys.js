/** Every react-query key comes from here. */
export const keys = {
  local: (store, name, params) => ['local', store.membership.key, name, params ?? null],
  store: (store) => ['local', store.membership.key],
  device: (name, params) => ['device', name, params ?? null],
  server: (name, params) => ['server', name, params ?? null],
  allServer: () => ['server'],
};
