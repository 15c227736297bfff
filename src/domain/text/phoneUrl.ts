/** The digits to dial, with a leading plus if the number has one. */
export function toDialString(phoneNumber: string): string {
  return (
    phoneNumber
      // A bracket at the end, as in "08-123 45 67 (2)", is a menu choice or a remark.
      .replace(/(\d)[\s.-]*\([^)]*\)\s*$/, '$1')
      // The trunk prefix is not dialled after a country code: "+44 (0)20", "+46 070".
      .replace(/^(\W*(?:\+|00)\s*\d{1,3}\)?)[\s-]*\(0\)/, '$1')
      .replace(/[^\d+]/g, '')
      .replace(/^(\+46|0046)0/, '$1')
  );
}

export function toPhoneUrl(phoneNumber: string): string {
  return `tel:${toDialString(phoneNumber)}`;
}
