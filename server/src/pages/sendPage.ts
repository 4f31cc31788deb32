import { readFileSync } from 'node:fs';
import type { FastifyReply } from 'fastify';
import { type Html, html } from './html.ts';

export type Page = { title: string; content: Html };

const STYLES: Html = { markup: readFileSync(new URL('page.css', import.meta.url), 'utf8') };

/** A page runs no script, sets no cookie and loads nothing else. */
export function sendPage(reply: FastifyReply, { title, content }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Self Care</title>
        <link rel="icon" href="data:," />
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>
          <svg width="32" height="32" fill="none" stroke="currentColor" aria-hidden="true">
            <circle cx="16" cy="16" r="15" opacity="0.4" />
            <circle cx="16" cy="16" r="9.5" opacity="0.7" />
            <circle cx="16" cy="16" r="4" fill="currentColor" />
          </svg>
          Self Care
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <p>
            If you need help now, call your local emergency number, or find a crisis line at
            <a href="https://findahelpline.com">findahelpline.com</a>.
          </p>
          <nav>
            <a href="/privacy">Privacy</a>
            <a href="/terms">Terms</a>
            <a href="/delete-account">Delete an account</a>
          </nav>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
