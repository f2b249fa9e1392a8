import { expect, test } from 'vitest';
import { roundAxis } from './axis.ts';

test.each([
  [[0, 0], { step: 1, sections: 1 }],
  [[1, 2], { step: 1, sections: 2 }],
  [[3, 17], { step: 5, sections: 4 }],
  [[0.42, 0.71], { step: 0.2, sections: 4 }],
  [[2300], { step: 1000, sections: 3 }],
])('%j gets the axis %j', (values, axis) => {
  expect(roundAxis(values)).toEqual(axis);
});
