import {findDevelopmentSources} from '../../scripts/native/bundle';
import {resolveProjectPath} from './projectFiles';

it.each(['dev/scenarios.ts', 'test/fakes/fakeNotifier.ts'])(
  'rejects %s in a release bundle',
  source => {
    expect(findDevelopmentSources([resolveProjectPath(source)])).toEqual([
      source,
    ]);
  },
);

it.each(['src/device/createId.ts', 'node_modules/library/dev/index.js'])(
  'accepts %s in a release bundle',
  source => {
    expect(findDevelopmentSources([resolveProjectPath(source)])).toEqual([]);
  },
);
