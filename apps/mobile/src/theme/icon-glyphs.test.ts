import libraryGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { expect, test } from 'vitest';
import glyphMap from './icon-glyphs.json';

test('every code point matches the icon font', () => {
  expect(libraryGlyphMap).toMatchObject(glyphMap);
});
