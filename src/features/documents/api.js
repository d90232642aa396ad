export { convertEstimate, recordSending, signInPerson, voidDocument } from './events';
export { listDocuments } from './lists';
export { readDocument, readForEditor } from './read';
export { attachEvidence, checkRoomFor, saveDocument } from './save';
