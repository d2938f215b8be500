import { listStapleFoods } from './staples';

test('a staple is an unsaved database food with its protein per serving', () => {
  const egg = listStapleFoods().find((food) => food.stapleKey === 'egg');

  expect(egg).toMatchObject({ id: null, source: 'database', servingG: 50, proteinPerServing: 6.3 });
});
