const TEST_FILES = '\\.test\\.tsx?$|^apps/mobile/test/';

function forbidImport(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TEST_FILES },
    to: { path: toPath },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImport(
      'production-imports-no-tooling',
      '^(apps|packages)/',
      `^(dev|test|bench)/|${TEST_FILES}`,
    ),
    forbidImport('dev-imports-no-tests', '^dev/', '^(test|bench)/'),
    forbidImport('packages-import-no-apps', '^packages/', '^apps/'),
    forbidImport('contracts-import-no-domain', '^packages/contracts/', '^packages/domain/'),
    forbidImport('api-imports-no-app', '^apps/api/', '^apps/mobile/'),
    forbidImport('app-imports-no-api', '^apps/mobile/', '^apps/api/'),
    forbidImport(
      'entry-layers-use-services',
      '^apps/api/src/(routes|ingest|workers|mqtt|cli)/',
      '^apps/api/src/repositories/',
    ),
    forbidImport(
      'services-import-no-entry-layer',
      '^apps/api/src/services/',
      '^apps/api/src/(routes|ingest|workers|mqtt|cli)/',
    ),
    forbidImport(
      'repositories-import-no-services',
      '^apps/api/src/(repositories|db|core)/',
      '^apps/api/src/(services|routes|ingest|workers|mqtt|cli)/',
    ),
    forbidImport('app-source-imports-no-routes', '^apps/mobile/src/', '^apps/mobile/app/'),
    forbidImport(
      'shared-app-code-imports-no-features',
      '^apps/mobile/src/(?!features/)',
      '^apps/mobile/src/features/',
    ),
    forbidImport(
      'map-libraries-stay-behind-map-view',
      '^apps/mobile/(?!src/components/map/)',
      'node_modules/(@types/)?(leaflet|react-native-maps)/',
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+|dev/app)/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
