import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from './glyphs.generated.json';

test('each icon has the code point that the installed font gives it', () => {
  expect(allGlyphs).toMatchObject(glyphs);
});
