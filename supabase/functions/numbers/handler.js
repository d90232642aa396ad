// Gives final numbers to the documents of `workspaceId` that have only provisional ones.
import { rpc } from '../_shared/database.js';
import { serveCalls } from '../_shared/handler.js';

serveCalls(({ caller, body }) =>
  rpc(caller, 'assign_numbers', { p_workspace_id: body.workspaceId ?? null }),
);
