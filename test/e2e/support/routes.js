import { build } from 'esbuild';
import { runInNewContext } from 'node:vm';
import { ROOT } from '../../support/scratch';

// Node cannot load React Native, so each screen component is replaced with null.
const stubScreensPlugin = {
  name: 'stub-screens',
  setup({ onLoad }) {
    onLoad({ filter: /\.jsx$/ }, () => ({ contents: 'export default null' }));
  },
};

/** Resolves to the app's route table: `{ name, path, needs }` for every tab and stack screen. */
export async function loadRoutes() {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['app/shell/routes.js'],
    bundle: true,
    write: false,
    globalName: 'routeTable',
    plugins: [stubScreensPlugin],
  });
  const { tabs, screens } = runInNewContext(`${outputFiles[0].text}; routeTable`);
  return [...tabs, ...screens];
}

/** Fills the `:name` segments of `path` from `params`. The remaining params become the query. */
function buildUrl(path, params) {
  const pathname = `/${path.replace(/:(\w+)/g, (_, name) => params[name])}`;
  const queryEntries = Object.entries(params).filter(([name]) => !path.includes(`:${name}`));
  return queryEntries.length ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}

/** Navigates to `route` through the browser history, which is much faster than a page load. */
export async function openRoute(page, route, params = {}) {
  await page.evaluate(
    (url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    buildUrl(route.path, params),
  );
}
