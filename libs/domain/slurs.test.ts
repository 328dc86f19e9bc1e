import { readdirSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { createGroup } from './groups/endpoints';
import { displayNameSchema } from './member';
import { hasSlur } from './slurs';

test.each([
  'Those FAGGOTS!',
  'n1gg3r!',
  'n!gger',
  'fa\u200bggggot',
  'ｒａｇｈｅａｄ',
  'trаnny',
  'him/wetback_88',
  'dirty,  kike',
  'Christ-killers',
  '¡Maricón!',
  'seu viado',
  'those f a g g o t s',
  'n.i.g.g.3.r',
  'u r a r-a-g-h-e-a-d i think',
  'dirty k_i_k_e',
  'p o r c h  m o n k e y',
  'م ن ي و ك',
  'يَا لُوطِي',
])('%s is refused', text => expect(hasSlur(text)).toBe(true));

test.each([
  'And the ass said unto Balaam; before the cock crow; the whore of Babylon; hell and damnation',
  'Be not niggardly, nor snigger. Light through a chink in the dyke, spic and span.',
  'Kike Fagundes, Dick Van Dyke, Abeed Abo Bakr, Nigar, Paki, Jung Gook, Ng Ching Chong, Coon',
  'Ana Viado and Tom Beaner do not see a waggon-load of faggots; and of firewood, ten faggots.',
  'J. R. R. Tolkien, O.F.M., of the U.S.A., spells s-p-i-c-e-s, N-i-g-e-r and a b c d e f g.',
  'Niger, Nigeria, Scunthorpe, Montenegro, Río Negro, Pakistan',
  'El gato negro va a retardar al enviado. Sou uma mulher negra, de vestido preto.',
  'وَتَرَكْتُم مَّا خَوَّلْنَاكُمْ، يَا لُوطُ إِنَّا رُسُلُ رَبِّكَ، يا خولة، عبد الله',
])('%s passes', text => expect(hasSlur(text)).toBe(false));

test('every quote, guide and course passes', () => {
  const files = readdirSync('content', { recursive: true }).filter(name => /\.\w+$/.test(name));
  expect(files.length).toBeGreaterThan(20);
  expect(files.filter(name => hasSlur(readFileSync(`content/${name}`, 'utf8')))).toEqual([]);
});

test('a member’s or a group’s name is refused with the reason', () => {
  for (const schema of [displayNameSchema, createGroup.input.entries.name]) {
    expect(v.safeParse(schema, 'No ragheads').issues).toMatchObject([
      { message: 'errors.slurInName' },
    ]);
  }
});
