import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {resolveRepositoryPath} from '../../dev/paths';

test('the icon font has the icon of every unit', () => {
  const unitDirectory = resolveRepositoryPath('content/units');
  const iconNames = readdirSync(unitDirectory).map(
    fileName =>
      readFileSync(path.join(unitDirectory, fileName), 'utf8').match(
        /^icon: (\S+)/m,
      )[1],
  );

  expect(Object.keys(MaterialCommunityIcons.glyphMap)).toEqual(
    expect.arrayContaining(iconNames),
  );
});
