import { uploads } from './uploads';

export const portal = { uploads };
