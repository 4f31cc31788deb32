import { domainToASCII, domainToUnicode } from 'node:url';
import { emailAddress } from '@self-care/domain/api/auth';

function withReadableDomain(address: string): string {
  const [name, domain = ''] = address.split('@');
  return `${name}@${domainToUnicode(domainToASCII(domain))}`;
}

/** One mailbox is one account, whether it is typed as a@müller.de or as a@xn--mller-kva.de. */
export const accountAddress = emailAddress.transform(withReadableDomain).pipe(emailAddress);
