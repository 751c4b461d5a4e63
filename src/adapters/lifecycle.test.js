import {AppState} from 'react-native';

import {createLifecycle} from './lifecycle';

test.each([
  ['active', ['inactive', 'active'], []],
  ['active', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['active', ['background', 'background'], [false]],
  ['background', ['active'], [true]],
])(
  'from %s, the states %j report %j',
  (initialState, states, expectedValues) => {
    AppState.currentState = initialState;
    const values = [];
    createLifecycle().subscribe(isForeground => values.push(isForeground));

    states.forEach(AppState.addEventListener.mock.lastCall[1]);

    expect(values).toEqual(expectedValues);
  },
);
