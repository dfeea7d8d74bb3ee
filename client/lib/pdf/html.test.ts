import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`<b>${`<script>&"'`}</b>`.source).toBe('<b>&lt;script&gt;&amp;&quot;&#39;</b>');
});

test('escapes nested markup once', () => {
  expect(html`<b>${[html`<i>${'&'}</i>`, '<']}</b>`.source).toBe('<b><i>&amp;</i>&lt;</b>');
});

test('does not trust an object that imitates markup', () => {
  expect(html`${{ source: '<script>' }}`.source).not.toContain('<script>');
});

test('renders 0 but not false, null or undefined', () => {
  expect(html`${[0, false, null, undefined]}`.source).toBe('0');
});
