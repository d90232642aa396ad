export {
  checkNumbered,
  convertEstimate,
  recordSending,
  signInPerson,
  voidDocument,
} from './events';
export { listDocuments } from './lists';
export { keepsClient, readDocument, readForEditor, requireSettlement } from './read';
export { attachEvidence, checkRoomFor, saveDocument } from './save';
