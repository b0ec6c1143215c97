import { inviteCopy } from '../../src/i18n/invite';
import { extractInviteCode } from '../../src/utils/inviteCode';

describe('extractInviteCode', () => {
  it.each(['kmn234', ' KMN-234 ', 'k m n ٢٣٤'])('normalizes %j', text => {
    expect(extractInviteCode(text)).toBe('KMN234');
  });

  it('finds the code in a pasted invitation', () => {
    const invitation = inviteCopy.formatShareMessage(
      'KMN234',
      inviteCopy.formatExpiry('Sunday', '4:41 pm'),
    );

    expect(extractInviteCode(invitation)).toBe('KMN234');
  });

  it.each(['', 'KMN23', 'KMN2345'])('returns null for %j', text => {
    expect(extractInviteCode(text)).toBeNull();
  });
});
