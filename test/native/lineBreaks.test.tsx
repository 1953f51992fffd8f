import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';

jest.unmock('@/components/lineBreaks/getLineBreakProps');
// Metro omits BudouX's HTML parser through the package's `browser` field, which Jest ignores.
jest.mock('linkedom', () => ({}));

const JOINER = Platform.OS === 'android' ? '\ufeff' : '\u2060';

/** `markedText` has "=" for each joiner, except inside a number, where no system breaks a line. */
function renderText(element: ReactElement) {
  render(element);
  const { children, accessibilityLabel } = screen.root.props as Record<string, string>;
  const markedText = children!.replaceAll(JOINER, '=').replace(/(?<=[\d,])=(?=[\d,])/g, '');
  return { markedText, spokenText: accessibilityLabel ?? children };
}

it.each(['第2期', '第12話', '28話', '第十二話', '1,100話', '２作品', '第2クール', 'シーズン3', '3か月'])(
  'keeps %s on one line',
  (counter) => {
    const text = `薬屋のひとりごと${counter}を観る`;
    expect(renderText(<AppText>{text}</AppText>)).toEqual({
      markedText: expect.stringContaining(counter.match(/[\d,]+|./g)!.join('=')) as string,
      spokenText: text,
    });
  },
);

it('breaks between phrases on Android, and leaves them to the system on iOS', () => {
  expect(renderText(<AppText>アプリを更新してください。</AppText>).markedText).toBe(
    Platform.OS === 'android' ? 'ア=プ=リ=を更=新=し=て=く=だ=さ=い。' : 'アプリを更新してください。',
  );
});

it('joins a counter that spans several children', () => {
  expect(renderText(<AppText>第{12}話</AppText>)).toEqual({ markedText: '第=12=話', spokenText: '第12話' });
});

it.each([{ selectable: true }, { numberOfLines: 1 }])('leaves text with %j unchanged', (props) => {
  expect(renderText(<AppText {...props}>第2期</AppText>).markedText).toBe('第2期');
});

it('splits no grapheme or Latin word, and changes nothing that is read aloud', () => {
  const fragments = ['観', 'か\u3099', 'ｶﾞ', '葛\u{e0100}', '𠮷', '👨‍👩‍👧', '1️⃣', 'Fate', '第', '話', ' ', '\n'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments), { minLength: 1 }), (parts) => {
      const { markedText, spokenText } = renderText(<AppText>{parts.join('')}</AppText>);
      expect(markedText).toMatch(new RegExp(`^${parts.join('=?')}$`));
      expect(spokenText).toBe(parts.join(''));
    }),
    { numRuns: 500 },
  );
});
