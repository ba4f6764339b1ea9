declare module 'punycode.js' {
  const punycode: { toASCII(domain: string): string; toUnicode(domainOrAddress: string): string };
  export default punycode;
}
