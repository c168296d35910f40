import { colord } from 'colord';
import fc from 'fast-check';
import { readableOn, themes } from '../../src/shared/theme';

test.each(Object.entries(themes))('text in the %s theme has a contrast of 4.5', (_, theme) => {
  const hues = Object.values(theme.hues);
  const grounds = [
    theme.page,
    theme.panel,
    theme.inset,
    theme.accentWash,
    ...hues.map(hue => hue.wash),
  ];
  const pairs = [
    ...grounds.flatMap(ground =>
      [theme.ink, theme.muted, theme.accent, theme.danger].map(ink => [ink, ground]),
    ),
    ...hues.map(hue => [hue.ink, hue.wash]),
    [theme.onAccent, theme.accent],
  ];
  expect(pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5)).toEqual([]);
});

test('a label reads on any colour from the data', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), number => {
      const ground = `#${number.toString(16).padStart(6, '0')}`;
      expect(colord(readableOn(ground)).contrast(ground)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});
