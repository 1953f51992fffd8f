import DetailRoute from '@/app/anime/[id]';
import DetailScreen from '@/features/detail/screens/DetailScreen';

test('a route is its screen, with no loading state before it', () => {
  expect(DetailRoute).toBe(DetailScreen);
});
