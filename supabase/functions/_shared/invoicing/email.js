const ADDRESS = /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/;

/** Whether this is exactly one bare e-mail address. */
export const isEmail = (value) =>
  typeof value === 'string' && value.length <= 254 && ADDRESS.test(value);
