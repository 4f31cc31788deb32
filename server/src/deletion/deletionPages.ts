import { type Html, html } from '../pages/html.ts';
import type { Page } from '../pages/sendPage.ts';

const BILLING_CONTINUES = html`<aside>
  <strong>Deleting an account doesn’t cancel a subscription.</strong> To stop paying, cancel it in
  <a href="https://apps.apple.com/account/subscriptions">the App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</aside>`;

function alertOf(problem: string | undefined): Html {
  return problem ? html`<p id="problem" role="alert">${problem}</p>` : html``;
}

/** The focus scrolls a small screen down to the problem, and has a screen reader say it. */
function attributesFor(problem: string | undefined): Html {
  return problem ? html`autofocus aria-invalid="true" aria-describedby="problem"` : html``;
}

export function addressPage(email: string, problem?: string): Page {
  // The field is not type="email", for which browsers refuse some real addresses.
  const content = html`<p>
      This deletes your account and all that we hold for it: your moods, your conversations with the
      guide, your progress, your safety plan and your Vault. It can’t be undone. To keep a copy,
      first export your data from Settings in the app.
    </p>
    ${BILLING_CONTINUES}
    <form method="post" action="/delete-account/code">
      <label for="email">Your account’s email address</label>
      <input
        id="email"
        name="email"
        value="${email}"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
        required
        ${attributesFor(problem)}
      />
      ${alertOf(problem)}
      <button>Email me a code</button>
    </form>
    <p>
      If you signed in with Apple and hid your email, use the address that Apple made for you.
    </p>`;
  return { title: 'Delete your account', content };
}

export function codePage(email: string, problem?: string): Page {
  const content = html`<p>
      We’ve sent a sign-in code to <strong>${email}</strong>. Entering it here deletes your account
      for good.
    </p>
    <form method="post" action="/delete-account">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">Six-digit code</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        ${attributesFor(problem)}
      />
      ${alertOf(problem)}
      <button class="deletes">Delete my account</button>
    </form>
    <p><a href="/delete-account">Ask for a new code</a></p>`;
  return { title: 'Check your email', content };
}

export const DELETED_PAGE: Page = {
  title: 'Your account is deleted',
  content: html`<p>
      Nobody can sign in to it now. Your records and files are being erased, which usually takes
      minutes, and they leave our backups within 30 days. A phone that is still signed in erases its
      copy when the app next connects. On one that was signed out, remove the app to erase it.
    </p>
    ${BILLING_CONTINUES}`,
};

export const NO_ACCOUNT_PAGE: Page = {
  title: 'There is no account at that address',
  content: html`<p>
    It may have been deleted already, or you may have signed in with
    <a href="/delete-account">another address</a>.
  </p>`,
};
