export const sync = { notArrived: 'This file has not reached this device yet.' };
