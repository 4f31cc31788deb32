import { expect, test } from 'vitest';
import { html } from './html';

test('text cannot open a tag, end an attribute or start an entity', () => {
  expect(html`${`<b>"'&amp;`}`.markup).toBe('&#60;b&#62;&#34;&#39;&#38;amp;');
});

test('a template inside another is escaped once', () => {
  const items = ['a & b', 'c'].map((item) => html`<i>${item}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a &#38; b</i><i>c</i></p>');
});

test('false and null draw nothing, but nought does', () => {
  expect(html`${false}${null}${0}`.markup).toBe('0');
});
