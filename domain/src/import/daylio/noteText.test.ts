import { expect, test } from 'vitest';
import { noteTextOf } from './noteText.ts';

test.each([
  ['One<br><br>Two<BR />Three', 'One\n\nTwo\nThree'],
  ['Never <b>mi</b><span style="color: red">nd</span>', 'Never mind'],
  ['<div>One</div><div>Two</div>', 'One\nTwo'],
  ['<div>One</div><div><br></div><div>Two</div>', 'One\n\nTwo'],
  ['To do<ul><li>rest</li><li>eat</li></ul>Done', 'To do\n• rest\n• eat\nDone'],
  ['<ol><li>rest</li><li>eat</li></ol>', '1. rest\n2. eat'],
  ['<a href="https://example.com/?a=1&amp;b=2">this</a>', 'this (https://example.com/?a=1&b=2)'],
  ['Tea &amp; toast &#128512;&nbsp;', 'Tea & toast 😀'],
  ['&lt;b&gt;typed&lt;/b&gt;', '<b>typed</b>'],
])('%j reads as %j', (html, text) => {
  expect(noteTextOf(html)).toBe(text);
});

test.each([
  'I <3 you, 1 < 2 > 0',
  '<i wish I had slept>',
  '<sigh>',
  'R&D; salt & pepper',
  String.raw`¯\_(ツ)_/¯`,
  '<script>alert(1)</script><img src="https://example.com/a.png">',
])('%j stays as written', (note) => {
  expect(noteTextOf(note)).toBe(note);
});
