// node warmUpSupabase.js <apiUrl> <serviceRoleKey>
//
// A local server may finish initializing its database on the first request to each API, and
// concurrent first requests then fail. This sends those requests one at a time.
const API_PATHS = ['/rest/v1/workspaces?select=id', '/storage/v1/bucket'];

async function warmUpSupabase(apiUrl, serviceRoleKey) {
  const headers = { apikey: serviceRoleKey, authorization: `Bearer ${serviceRoleKey}` };
  for (const apiPath of API_PATHS) {
    const response = await fetch(apiUrl + apiPath, { headers });
    const body = await response.text();
    if (response.status >= 500)
      throw new Error(`GET ${apiPath} returned status ${response.status}: ${body}`);
  }
}

warmUpSupabase(...process.argv.slice(2));
