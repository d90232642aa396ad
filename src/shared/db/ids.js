import { v5 } from 'uuid';

/** The same id on every device for the same parent id and name (UUID version 5). */
export const derivedId = (parentId, name) => v5(name, parentId);
