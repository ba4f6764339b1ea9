import punycode from 'punycode.js';
import { z } from 'zod';

/** Addresses, codes and numbers as people type and paste them. The app and the server read them alike. */

const EMAIL_RULE = 'Enter an e-mail address, like name@example.com.';
const CODE_RULE = 'Enter the six digits from the e-mail.';

const MAX_ADDRESS_LENGTH = 254;
/** Leaves room for a pasted name or sentence. Anything longer is refused unread. */
const MAX_TYPED_LENGTH = 1000;

/** Direction marks, zero-width spaces, soft hyphens and the like, which come along with a paste. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /\p{Nd}/u;

/** Also turns full-width and styled characters into their ordinary forms. */
const plainText = (typed: string): string => typed.replace(INVISIBLE, '').normalize('NFKC').trim();

/** Unicode lays out every script's digits in a row, from zero to nine. */
function valueOfDigit(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let first = codePoint;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (codePoint - first) % 10;
}

const withAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => String(valueOfDigit(digit)));

/** Takes the digits of any script. Gives NaN for anything but a whole number. */
export function parseWholeNumber(typed: string): number {
  const text = withAsciiDigits(plainText(typed));
  return /^\d+\.?$/.test(text) ? Number(text) : NaN;
}

/** The one six-digit number in the text, which may be split by spaces or dashes. Empty if there is none. */
function findCode(typed: string): string {
  const text = withAsciiDigits(plainText(typed)).replace(/[\s\p{Pd}]/gu, '');
  const codes = new Set(text.match(/\d+/g)?.filter((digits) => digits.length === 6));
  return codes.size === 1 ? [...codes].join('') : '';
}

export const codeSchema = z
  .string(CODE_RULE)
  .max(MAX_TYPED_LENGTH, { error: CODE_RULE, abort: true })
  .overwrite(findCode)
  .length(6, CODE_RULE);

/** RFC 5322's unquoted words between dots, with the letters of any script as in RFC 6531. */
const MAILBOX_WORD = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+(\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u;

/** Letter by letter, since a whole word's last sigma would become another letter, and so another domain. */
const lowerCase = (text: string): string => [...text].map((letter) => letter.toLowerCase()).join('');

/** The spelling that names an account: lower case, with the domain in ASCII. Empty if it is no address. */
function findAddress(typed: string): string {
  const text = lowerCase(plainText(typed))
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/。/g, '.')
    .replace(/[.,;]$/, '')
    .replace(/^[^<@]*<(.*)>$/, '$1')
    .replace(/^mailto:/, '');
  const [mailbox = '', domain = '', ...rest] = text.split('@');
  const isAddress =
    rest.length === 0 && mailbox.split('.').every((word) => MAILBOX_WORD.test(word)) && DOMAIN.test(domain);
  return isAddress ? `${mailbox}@${punycode.toASCII(domain)}` : '';
}

export const emailSchema = z
  .string(EMAIL_RULE)
  .max(MAX_TYPED_LENGTH, { error: EMAIL_RULE, abort: true })
  .overwrite(findAddress)
  .min(1, EMAIL_RULE)
  .max(MAX_ADDRESS_LENGTH, EMAIL_RULE);

/** An account's address as its owner writes it: `me@münchen.de` for `me@xn--mnchen-3ya.de`. */
export function readableAddress(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    // A domain can start with `xn--` and yet encode nothing.
    return email;
  }
}
