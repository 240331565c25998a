/** From the top down. A folder that is in no level cannot be imported. */
const LEVELS = {
  app: [
    'App.tsx',
    'navigation',
    'features',
    'shared',
    'hooks',
    'components',
    'theme',
    'sync',
    'store',
    'api',
    'services',
  ],
  core: [
    'assistant|imports',
    'wardrobe',
    'belongings',
    'records',
    'catalogue',
    'schemas',
    'basics',
  ],
};

const WORKSPACES_BELOW = {
  app: ['core'],
  server: ['imaging', 'core'],
  imaging: ['core'],
  core: [],
};

const MODULE = '^app/src/(?:features|shared)/[^/]+/';

const anyOf = names => `(?:${names.join('|')})(?:/|$)`;
const refuse = (name, from, to) => ({ name, severity: 'error', from, to });

const upwardImports = ([workspace, levels]) =>
  levels.map((level, index) =>
    refuse(
      'upward-import',
      { path: `^${workspace}/src/${anyOf([level])}` },
      {
        path: `^${workspace}/src/`,
        pathNot: `^${workspace}/src/${anyOf(levels.slice(index))}`,
      },
    ),
  );

const otherWorkspaces = ([workspace, below]) =>
  refuse(
    'workspace-not-below',
    { path: `^${workspace}/src/` },
    { pathNot: `^${anyOf([workspace, ...below])}` },
  );

export default {
  forbidden: [
    refuse('cycle', {}, { circular: true }),
    refuse(
      'import-past-index',
      { path: `(${MODULE}|^app/src/.+)` },
      { path: MODULE, pathNot: ['^$1', `${MODULE}index\\.ts$`] },
    ),
    ...Object.entries(LEVELS).flatMap(upwardImports),
    ...Object.entries(WORKSPACES_BELOW).map(otherWorkspaces),
    refuse(
      'knows-no-records',
      { path: `^app/src/(components|theme|native)/` },
      {
        path: '^app/src/',
        pathNot: `^app/src/${anyOf(['$1', 'components', 'theme', 'services'])}`,
      },
    ),
  ],
  options: {
    includeOnly: `^${anyOf([...Object.keys(WORKSPACES_BELOW), 'dev', 'training'])}`,
    exclude: '\\.test\\.|/node_modules/',
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'] },
  },
};
