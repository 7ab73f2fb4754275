import { html } from '../html';

test('an interpolated string is escaped', () => {
  expect(html`${`<b a="1" b='2'>&`}`.source).toBe('&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;');
});

test('nested markup is not escaped again', () => {
  expect(html`${[html`<i>${'&'}</i>`]}`.source).toBe('<i>&#38;</i>');
});

test('zero is inserted, and false is not', () => {
  expect(html`${0}${false}`.source).toBe('0');
});
