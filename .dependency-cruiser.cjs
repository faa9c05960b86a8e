/** The features that each app feature may import. */
const FEATURE_EDGES = {
  exercises: ['sign-in', 'choices'],
  workouts: ['sign-in', 'exercises', 'drafts'],
  player: ['sign-in', 'exercises', 'workouts', 'sets', 'choices'],
  history: ['sign-in', 'exercises', 'workouts', 'sets', 'calendar', 'sharing', 'progress', 'drafts'],
  progress: ['sign-in', 'exercises', 'calendar'],
  export: ['sign-in'],
  import: ['sign-in', 'exercises'],
  calendar: ['sign-in', 'exercises', 'workouts'],
  sharing: ['sign-in'],
  community: ['sign-in', 'images', 'drafts', 'calendar'],
  members: ['sign-in', 'images', 'community', 'sharing'],
  support: ['sign-in', 'images', 'drafts'],
  account: ['sign-in', 'images', 'drafts'],
  profile: ['sign-in', 'community', 'members', 'calendar', 'exercises', 'choices'],
  shell: ['player', 'profile', 'calendar'],
};

const DEVICE_TYPES = '^app/src/device/(device|storage)\\.ts$';

/** Returns a rule that lets `fromPath` import only packages, itself and `allowedPaths`. */
function allowOnly(name, fromPath, allowedPaths) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { pathNot: [fromPath, ...allowedPaths, 'node_modules'], dependencyTypesNot: ['core'] },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'no-node-in-portable-code',
      severity: 'error',
      from: { path: '^(core|app|console)/src/' },
      to: { dependencyTypes: ['core'] },
    },
    allowOnly('core', '^core/src/', []),
    allowOnly('catalog', '^catalog/(src|snapshot)/', ['^core/src/']),
    allowOnly('server', '^server/src/', ['^(core|catalog)/src/']),
    allowOnly('animator', '^animator/src/', ['^(core|catalog)/src/']),
    allowOnly('console', '^console/src/', ['^core/src/']),
    allowOnly('app', '^app/src/', ['^core/src/', '^catalog/snapshot/', '^app/assets/']),
    allowOnly('app-routes', '^app/src/routes/', ['^app/src/(screens|features|ui)/']),
    allowOnly('app-screens', '^app/src/screens/', ['^app/src/(features|ui)/']),
    allowOnly('app-data', '^app/src/data/', ['^core/src/', '^catalog/snapshot/', DEVICE_TYPES]),
    allowOnly('app-ui', '^app/src/ui/', ['^core/src/', DEVICE_TYPES]),
    allowOnly('app-device', '^app/src/device/', ['^core/src/', '^app/assets/']),
    ...require('node:fs')
      .readdirSync('app/src/features')
      .map((feature) =>
        allowOnly(`app-feature-${feature}`, `^app/src/features/${feature}/`, [
          '^core/src/',
          '^app/src/(data|ui)/',
          DEVICE_TYPES,
          ...(FEATURE_EDGES[feature] ?? []).map((edge) => `^app/src/features/${edge}/`),
        ]),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)\\.(cache|expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
